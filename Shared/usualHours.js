import holidays from 'japanese-holidays';
import { DAY, HOUR, JAPAN_OFFSET, MINUTE, toMs } from './time.js';

/** The parts of a day, as the hours on the asker's own clock in which a slot may start. */
export const DAY_PARTS = { morning: [6, 12], daytime: [12, 18], evening: [18, 24] };

/** When an asker can usually talk: weekday_morning to weekend_evening. */
export const USUAL_HOURS = ['weekday', 'weekend'].flatMap((days) =>
  Object.keys(DAY_PARTS).map((part) => `${days}_${part}`),
);

/** In minutes east of UTC, as every `utcOffset` is. It stands in for one that is not known. */
export const JAPAN_UTC_OFFSET = JAPAN_OFFSET / MINUTE;

/** For each hour of the clock, what it is called on a weekday and on a weekend. */
const NAMES_BY_HOUR = Array.from({ length: 24 }, (_, hour) =>
  USUAL_HOURS.filter((name) => {
    const [from, to] = DAY_PARTS[name.split('_')[1]];
    return from <= hour && hour < to;
  }),
);

// Days are counted from Thursday 1 January 1970.
const isSaturdayOrSunday = (day) => day % 7 === 2 || day % 7 === 3;

const holidayByDay = new Map();

function isJapaneseHoliday(day) {
  if (!holidayByDay.has(day)) {
    holidayByDay.set(day, Boolean(holidays.isHolidayAt(new Date(day * DAY))));
  }
  return holidayByDay.get(day);
}

/**
 * Which of USUAL_HOURS an instant is in on someone's clock, or null at night. For those on Japan
 * time, a national holiday counts as a weekend.
 */
export function usualHourOf(instant, utcOffset) {
  const offset = utcOffset ?? JAPAN_UTC_OFFSET;
  const wall = toMs(instant) + offset * MINUTE;
  const day = Math.floor(wall / DAY);
  const isWeekend =
    isSaturdayOrSunday(day) || (offset === JAPAN_UTC_OFFSET && isJapaneseHoliday(day));
  return NAMES_BY_HOUR[Math.floor((wall - day * DAY) / HOUR)][isWeekend ? 1 : 0] ?? null;
}
