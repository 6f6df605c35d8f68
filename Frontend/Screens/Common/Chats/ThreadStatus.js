import { holdsTime } from '@advice/shared/bookingLifecycle.js';
import { isThreadWritable, requestStatus } from '@advice/shared/requestLifecycle.js';
import { toMs } from '@advice/shared/time.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Column, Icon, Tap } from '../../../components';
import { useConversation } from '../../../Src/Hooks/useConversation';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { size, useStyles } from '../../../Src/Theme';
import { openProposals } from './proposalView';

/** The strip under a thread's title: the booking's status, or what comes before there is one. */
export default function ThreadStatus({ thread, now, onPropose }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const format = useFormat();
  const navigation = useNavigation();
  const { messages } = useConversation(thread.id, thread);
  const { booking, closesAt, expiresAt } = thread;

  function describe() {
    if (booking) {
      const closing = closesAt && isThreadWritable(thread, now);
      return {
        icon: 'calendar',
        color: holdsTime(booking) ? 'teal' : 'muted',
        words: [t(`common.status.booking.${booking.status}`), format.dayTime(booking.startAt)],
        detail: closing
          ? t('chats.closesAt', { time: format.dayTime(closesAt) })
          : format.japanNote(booking.startAt),
        onPress: () =>
          navigation.navigate('BookingDetail', { bookingId: booking.id }, { pop: true }),
      };
    }
    if (requestStatus(thread, now) === 'open') {
      const words = [t('common.status.request.open'), format.timeLeft(toMs(expiresAt) - now)];
      return { icon: 'hourglass-outline', color: 'amber', words };
    }
    if (!onPropose) return null;
    const offer = openProposals(messages, thread, now).at(-1);
    if (offer) {
      const side = offer.senderId === thread.counterpart.id ? 'theirs' : 'yours';
      return { icon: 'hourglass-outline', color: 'amber', words: [t(`chats.onOffer.${side}`)] };
    }
    const words = [t('chats.noTimeYet')];
    return { icon: 'calendar-outline', color: 'link', words, onPress: () => onPropose() };
  }

  const summary = describe();
  if (!summary) return null;
  const Frame = summary.onPress ? Tap : View;
  return (
    <Frame onPress={summary.onPress} style={styles.strip}>
      <Icon name={summary.icon} size={17} color={summary.color} />
      <Column grow gap={0}>
        <AppText variant="strong">{summary.words.join(' · ')}</AppText>
        {summary.detail ? (
          <AppText variant="caption" color="secondary">
            {summary.detail}
          </AppText>
        ) : null}
      </Column>
      {summary.onPress && <Icon name="chevron-forward" size={16} color="text" />}
    </Frame>
  );
}

const build = (palette) => ({
  strip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: size.gutter,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
    outlineOffset: -2,
  },
});
