import { judgeSlot } from '@advice/shared/freeTime.js';
import { MINUTE, toMs } from '@advice/shared/time.js';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useOffersElsewhere } from '../../../Src/Hooks/useOffersElsewhere';

const NIGHT_ENDS = 5;

/**
 * What is worth knowing about a time before choosing it. Each gives a few words, or null.
 * @param options.times A free-times reply, if one has loaded.
 * @param options.role The reader's.
 * @param [options.requestId] The thread, once there is one.
 */
export function useSlotNotes({ times, role, requestId, now }) {
  const { t } = useTranslation();
  const offerElsewhere = useOffersElsewhere(requestId, now);
  const theirOffset = times?.[role === 'asker' ? 'sharerUtcOffset' : 'askerUtcOffset'];
  return {
    /** Which of the sharer's limits it passes. A taken time is refused, and needs no hint. */
    hint(slotAt) {
      const { obstacle, nthCall } = times ? judgeSlot(times, slotAt) : {};
      if (!obstacle || obstacle === 'taken') return null;
      return t(`slots.hints.${role}.${obstacle}`, { number: nthCall });
    },

    /** The other person's clock, where it differs from the device's. */
    theirClock(slotAt) {
      if (theirOffset == null || theirOffset === dayjs(now).utcOffset()) return null;
      const wall = dayjs.utc(toMs(slotAt) + theirOffset * MINUTE);
      const part = wall.hour() < NIGHT_ENDS ? 'night' : 'day';
      return t(`slots.theirClock.${part}`, { time: wall.format('H:mm') });
    },

    elsewhere(slotAt) {
      const offer = offerElsewhere(slotAt);
      return offer
        ? t(`slots.elsewhere.${offer.side}`, { name: offer.counterpart.nickname })
        : null;
    },
  };
}
