export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Japan has no summer time, and dayjs's timezone plugin is wrong on Hermes, so this is arithmetic.
export const JAPAN_OFFSET = 9 * HOUR;

/** Epoch milliseconds of a Date, an ISO string or a number. */
export const toMs = (instant) =>
  typeof instant === 'number' ? instant : new Date(instant).getTime();

export const toIso = (instant) => new Date(instant).toISOString();

/** A Date whose UTC fields read as the wall clock in Japan. */
const japanWall = (instant) => new Date(toMs(instant) + JAPAN_OFFSET);

/** The instant at which the day in Japan began. */
export const japanDayStart = (instant) =>
  Math.floor((toMs(instant) + JAPAN_OFFSET) / DAY) * DAY - JAPAN_OFFSET;

/** 0 is Sunday. The epoch began on a Thursday. */
export const japanWeekday = (instant) => (Math.floor((toMs(instant) + JAPAN_OFFSET) / DAY) + 4) % 7;

/** "2027-02" */
export const japanMonth = (instant) => japanWall(instant).toISOString().slice(0, 7);

/** The Japanese school year, which begins at 00:00 on April 1. */
export function schoolYear(instant) {
  const wall = japanWall(instant);
  return wall.getUTCFullYear() - (wall.getUTCMonth() < 3 ? 1 : 0);
}

/** "20:30" is 1230. */
export const minutesOfDay = (clockTime) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** 1230 is "20:30", and 1440 is "24:00". */
export const clockTimeOf = (minutes) =>
  [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
