import { freeSlotsBetween } from './freeTime.js';
import { SLOT_MAX_AHEAD, SLOT_MIN_AHEAD } from './limits.js';
import { isFree } from './slots.js';
import { DAY, HOUR } from './time.js';
import { usualHoursTest } from './usualHours.js';

/** A listing's `outlook`: its sharer's free slots, for any search from an hour ago to a week ahead. */
export function outlookOf(diary, now) {
  const [from, until] = [now - HOUR, now + 7 * DAY];
  return {
    from,
    until,
    slots: freeSlotsBetween(diary, from + SLOT_MIN_AHEAD, until + SLOT_MAX_AHEAD),
  };
}

function slotsOf(listing, now) {
  const { from, until } = listing.outlook;
  if (now < from || now > until) listing.outlook = outlookOf(listing.diary, now);
  return listing.outlook.slots;
}

/** Gives a function from a listing to the first slot in her usual hours that an asker can book, or null. */
export function firstFreeFor({ usualHours, utcOffset, busy = [] }, now) {
  const isUsual = usualHoursTest(usualHours, utcOffset);
  const [first, last] = [now + SLOT_MIN_AHEAD, now + SLOT_MAX_AHEAD];
  return (listing) => {
    const slots = slotsOf(listing, now);
    for (let index = 0; index < slots.length && slots[index] <= last; index += 1) {
      const slotAt = slots[index];
      if (slotAt >= first && isUsual(slotAt) && isFree(slotAt, busy)) return slotAt;
    }
    return null;
  };
}

/** The same, but falling back on any hour: `{ at, usual }`, or null. */
export function bestTimeFor(asker, now) {
  const [inHours, atAnyHour] = [firstFreeFor(asker, now), firstFreeFor({ busy: asker.busy }, now)];
  return (listing) => {
    const usual = inHours(listing);
    const at = usual ?? atAnyHour(listing);
    return at === null ? null : { at, usual: usual !== null };
  };
}
