import { holdsTime } from '@advice/shared/bookingLifecycle.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, ErrorNote, Row, StatusTag, Tag } from '../../../components';
import { useAddToCalendar } from '../../../Src/Hooks/useBookings';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useAnswerProposal } from '../../../Src/Hooks/useRequests';
import { useShownError } from '../../../Src/Hooks/useShownError';
import { radius, usePalette, useStyles } from '../../../Src/Theme';
import NearestTimes from '../Slots/NearestTimes';
import { useSlotWords } from '../Slots/useSlotWords';
import { proposalView } from './proposalView';

const EDGES = {
  open: 'primary',
  pending: 'primary',
  confirmed: 'teal',
  taken: 'amber',
  failed: 'red',
};
const VOID = ['replaced', 'withdrawn', 'lapsed', 'taken'];
const BOXED = { accept: 'primary', confirm: 'primary', counter: 'outline' };

export default function ProposalCard({ message, mine, chat }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const palette = usePalette();
  const format = useFormat();
  const words = useSlotWords();
  const { booking } = chat.thread;
  const answer = useAnswerProposal(message);
  const calendar = useAddToCalendar(booking?.id);
  const { state, actions, nearest } = proposalView(message, chat, answer.error);
  const isVoid = VOID.includes(state);
  // A void card gives the reason itself.
  useShownError(isVoid && answer.error);
  const boxed = actions[0] in BOXED;
  const moves = state === 'open' && holdsTime(booking);

  function press(action) {
    if (action === 'calendar') calendar.run();
    else if (action === 'counter' || action === 'change') chat.openPicker(message.slotAt);
    else answer.run(action);
  }
  const isBusy = (action) =>
    action === 'calendar' ? calendar.busy : answer.busy && answer.input === action;

  return (
    <View
      role="group"
      aria-label={chat.words(message)}
      style={[styles.card, { borderLeftColor: palette[EDGES[state] ?? 'muted'] }]}
    >
      <Row wrap between gap={4}>
        <AppText
          variant={isVoid ? 'body' : 'strong'}
          color={isVoid ? 'secondary' : 'text'}
          style={isVoid && styles.struck}
        >
          {chat.words(message)}
        </AppText>
        {state === 'confirmed' && <Tag tone="teal" icon="checkmark" title={t('chats.confirmed')} />}
        {state === 'ended' && booking && <StatusTag kind="booking" status={booking.status} />}
        {state === 'open' && mine && <StatusTag kind="request" status="open" />}
      </Row>
      <AppText
        variant={isVoid ? 'caption' : 'small'}
        color={state === 'taken' ? 'amber' : 'secondary'}
      >
        {isVoid ? t(`chats.proposal.${state}`) : words.detail(message.slotAt)}
      </AppText>
      {message.body ? <AppText selectable>{message.body}</AppText> : null}
      {moves && (
        <AppText variant="caption" color="secondary">
          {t('chats.proposal.moves', { time: format.dayTime(booking.startAt) })}
        </AppText>
      )}
      {nearest?.length > 0 && (
        <View style={styles.below}>
          <NearestTimes
            slots={nearest}
            marks={chat.marks}
            title={t('slots.proposeNearest')}
            onPick={chat.proposeInstead}
          />
        </View>
      )}
      {!isVoid && (answer.error || calendar.error) && (
        <View style={styles.below}>
          <ErrorNote error={answer.error ?? calendar.error} />
        </View>
      )}
      {actions.length > 0 && (
        <Row wrap gap={boxed ? 10 : 18} style={boxed ? styles.below : styles.links}>
          {actions.map((action) => (
            <Button
              key={action}
              compact
              kind={BOXED[action] ?? 'text'}
              title={t(`chats.actions.${action}`)}
              busy={isBusy(action)}
              onPress={() => press(action)}
              style={BOXED[action] && styles.share}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const build = (palette) => ({
  card: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.slot,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  struck: { textDecorationLine: 'line-through' },
  below: { marginTop: 6 },
  links: { marginTop: -4, marginBottom: -10 },
  share: { flexGrow: 1, flexBasis: 120 },
});
