import { bookingActions, changeableUntil, holdsTime } from '@advice/shared/bookingLifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm, ErrorNote, ListRow, Panel, Rule, toast } from '../../../components';
import { useCancelBooking } from '../../../Src/Hooks/useBookings';
import { useFormat } from '../../../Src/Hooks/useFormat';

/** What can be done with a booking that is still to come. */
export default function BookingChanges({ booking, name, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cancel = useCancelBooking(booking.id);
  const offered = bookingActions(booking, 'parent', now);

  const changeTime = () =>
    navigation.navigate('Thread', { requestId: booking.requestId, open: 'picker' }, { pop: true });
  const askToCancel = async () => {
    const time = format.dayTime(booking.startAt);
    const question = t('bookings.cancelDialog', { returnObjects: true, name, time });
    if (!(await confirm({ ...question, danger: true }))) return;
    await cancel.mutateAsync().then(
      () => toast(t('bookings.cancelled')),
      () => {},
    );
  };

  if (!holdsTime(booking)) return null;
  return (
    <>
      <ErrorNote error={cancel.error} onRetry={askToCancel} />
      {offered.includes('cancel') && (
        <Panel flush>
          <ListRow icon="swap-horizontal" title={t('bookings.changeTime')} onPress={changeTime} />
          <Rule />
          <ListRow
            danger
            icon="close-circle-outline"
            title={t('bookings.cancel')}
            detail={t('bookings.cancelUntil', { time: format.dayTime(changeableUntil(booking)) })}
            end={null}
            disabled={cancel.isPending}
            onPress={askToCancel}
          />
        </Panel>
      )}
    </>
  );
}
