import { SLOT_MAX_AHEAD, SLOT_MIN_AHEAD } from '@advice/shared/limits.js';
import { slotProblem } from '@advice/shared/slots.js';
import { toIso, toMs } from '@advice/shared/time.js';
import dayjs from 'dayjs';

/** The day on the device's calendar. Days are never 24-hour steps: summer time bends some. */
export const dayOf = (at) => dayjs(toMs(at)).format('YYYY-MM-DD');

/** The slot at a time on the device's clock, or null if summer time skips that time. */
export function slotOn(day, hour, minute) {
  const at = dayjs(day).hour(hour).minute(minute);
  return at.hour() === hour && at.minute() === minute ? toIso(at.valueOf()) : null;
}

/**
 * Each day that has a time to propose, as `{ day, at, slots: [{ slotAt, state }] }`. A state is
 * free, taken, or what `marks` says of the slot. `extra` are times picked outside the usual hours.
 */
export function pickerDays({ free = [], taken = [] } = {}, { extra = [], marks = {}, now }) {
  const days = new Map();
  const last = dayjs(now + SLOT_MAX_AHEAD);
  for (let at = dayjs(now + SLOT_MIN_AHEAD); !at.isAfter(last, 'day'); at = at.add(1, 'day')) {
    days.set(dayOf(at), { day: dayOf(at), at: at.valueOf(), slots: [] });
  }
  const states = {
    ...Object.fromEntries([...extra, ...free].map((slotAt) => [slotAt, 'free'])),
    ...marks,
    ...Object.fromEntries(taken.map((slotAt) => [slotAt, 'taken'])),
  };
  for (const slotAt of Object.keys(states).sort()) {
    if (!slotProblem(slotAt, now)) {
      days.get(dayOf(slotAt)).slots.push({ slotAt, state: states[slotAt] });
    }
  }
  return [...days.values()];
}

export const hasFreeTime = ({ slots }) => slots.some(({ state }) => state === 'free');
