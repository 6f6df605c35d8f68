import { clockTimeOf, JAPAN_OFFSET, toMs } from '@advice/shared/time.js';

/** Weekly hours that hold these half hours. */
export const hoursOf = (...slots) =>
  slots.map((slotAt) => {
    const wall = new Date(toMs(slotAt) + JAPAN_OFFSET);
    const minute = wall.getUTCHours() * 60 + wall.getUTCMinutes();
    return { weekday: wall.getUTCDay(), start: clockTimeOf(minute), end: clockTimeOf(minute + 30) };
  });
