import { holdsTime } from '@advice/shared/bookingLifecycle.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  IconButton,
  InitialCircle,
  Note,
  Panel,
  QueryView,
  Row,
  Screen,
  TopicPills,
} from '../../../components';
import SafetyMenu from '../../../components/SafetyMenu';
import { useBooking } from '../../../Src/Hooks/useBookings';
import { useCounterpart } from '../../../Src/Hooks/useCounterpart';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import BookingChanges from './BookingChanges';
import BookingFooter from './BookingFooter';
import Countdown from './Countdown';

export default function BookingDetail({ route, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const query = useBooking(route.params.bookingId);
  const booking = query.data;
  const { name, nickname, school } = useCounterpart(booking);
  const openChat = () =>
    navigation.navigate('Thread', { requestId: booking.requestId }, { pop: true });
  return (
    <Screen
      title={t('bookings.detailTitle')}
      actions={<SafetyMenu person={booking?.counterpart} bookingId={booking?.id} />}
      footer={booking && <BookingFooter {...{ booking, now }} onOpenChat={openChat} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <Countdown {...{ booking, name, now }} />
            <Panel>
              <Row gap={12}>
                <InitialCircle name={nickname} />
                <Column grow gap={0}>
                  <AppText variant="heading">{name}</AppText>
                  <AppText variant="small" color="secondary">
                    {school}
                  </AppText>
                </Column>
                <IconButton
                  icon="chatbubble-outline"
                  color="link"
                  label={t('bookings.chatWith', { name })}
                  onPress={openChat}
                />
              </Row>
              {booking.topics.length > 0 && <TopicPills topics={booking.topics} />}
              {(holdsTime(booking) || booking.status === 'completed') && (
                <AppText variant="caption" color="secondary">
                  {t('bookings.honorarium', { amount: format.yen(booking.price) })}
                </AppText>
              )}
            </Panel>
            <BookingChanges {...{ booking, name, now }} />
            <Note tone="quiet" text={t('bookings.privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
