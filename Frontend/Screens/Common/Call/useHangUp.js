import {
  bookingDeadline,
  canReview,
  countsAsCall,
  holdsTime,
} from '@advice/shared/bookingLifecycle.js';
import { SECOND } from '@advice/shared/time.js';
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components';
import { dismissDialog } from '../../../components/Dialog';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { serverNow } from '../../../utils/network/serverTime';

/** Every way off the Call screen: End, Back, and the booking's own end. Gives End's handler. */
export function useHangUp(bookingId, booking, { phase, over, end }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const focused = useIsFocused();

  function confirmEnding(byBack) {
    if (countsAsCall(booking.actualSeconds) && !byBack) return true;
    const cases = [
      countsAsCall(booking.actualSeconds) && 'complete',
      booking.connectedAt && 'short',
      'unconnected',
    ];
    return confirm({
      ...t('call.endDialog', { returnObjects: true }),
      message: t(`call.ifEnded.${cases.find(Boolean)}`, {
        talked: format.duration(booking.actualSeconds * SECOND),
        time: format.time(bookingDeadline(booking)),
      }),
      danger: true,
    });
  }

  async function hangUp(byBack) {
    if (phase !== 'ending' && (await confirmEnding(byBack))) await end(bookingId);
  }
  usePreventRemove(Boolean(phase), () => hangUp(true));
  // However this screen goes, the microphone must not stay open with no way to close it.
  useEffect(() => () => void end(bookingId), [end, bookingId]);

  const done = !phase && booking && (['left', 'timeUp'].includes(over) || !holdsTime(booking));
  const rates = done && canReview(booking, booking.role, serverNow());
  useEffect(() => {
    if (!done || !focused) return;
    dismissDialog();
    if (rates) navigation.replace('Rating', { bookingId });
    else navigation.popTo('BookingDetail', { bookingId });
  }, [done, rates, focused, navigation, bookingId]);

  return () => hangUp(false);
}
