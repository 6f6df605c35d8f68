import { canReview } from '@advice/shared/bookingLifecycle.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, Row } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { radius, useStyles } from '../../../Src/Theme';

const ICONS = {
  booking_confirmed: 'checkmark-circle',
  booking_moved: 'swap-horizontal',
  booking_cancelled: 'close-circle-outline',
  booking_completed: 'call',
  request_accepted: 'checkmark',
  thread_closed: 'lock-closed',
};

/** Something that happened to the request or its booking. */
export default function SystemCard({ message, chat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(build);
  const format = useFormat();
  const { type, startAt, bookingId } = message.card;
  const { booking, role, declineReason } = chat.thread;
  const booked = message.kind === 'confirm';
  const color = booked ? 'teal' : 'secondary';
  const japanNote = booked && format.japanNote(startAt);
  const reason = type === 'request_declined' && declineReason;
  const rateable = type === 'booking_completed' && booking && canReview(booking, role, chat.now);
  return (
    <View style={[styles.card, booked && styles.booked, reason && styles.withReason]}>
      <Row gap={6}>
        {ICONS[type] && <Icon name={ICONS[type]} size={14} color={color} />}
        <AppText center variant={booked ? 'label' : 'small'} color={color}>
          {chat.words(message)}
        </AppText>
      </Row>
      {japanNote ? (
        <AppText variant="caption" color={color}>
          {japanNote}
        </AppText>
      ) : null}
      {reason ? (
        <AppText selectable style={styles.reason}>
          {reason}
        </AppText>
      ) : null}
      {rateable && (
        <Button
          kind="text"
          icon="star"
          title={t('bookings.rate')}
          onPress={() => navigation.navigate('Rating', { bookingId })}
        />
      )}
    </View>
  );
}

const build = (palette) => ({
  card: {
    maxWidth: '100%',
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.bubble,
  },
  booked: { backgroundColor: palette.tealTint },
  withReason: { paddingVertical: 12, backgroundColor: palette.card },
  reason: { marginTop: 6 },
});
