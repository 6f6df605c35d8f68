import { View } from 'react-native';
import { AppText, Icon, Row } from '../../../components';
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
  const styles = useStyles(build);
  const format = useFormat();
  const { type, startAt } = message.card;
  const booked = message.kind === 'confirm';
  const color = booked ? 'teal' : 'secondary';
  const japanNote = booked && format.japanNote(startAt);
  const reason = type === 'request_declined' && chat.thread.declineReason;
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
