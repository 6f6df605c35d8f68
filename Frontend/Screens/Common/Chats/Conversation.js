import { holdsTime } from '@advice/shared/bookingLifecycle.js';
import { isThreadWritable, isUnderWay } from '@advice/shared/requestLifecycle.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNote, QueryView } from '../../../components';
import { useAction } from '../../../Src/Hooks/useAction';
import { useConversation } from '../../../Src/Hooks/useConversation';
import { useCounterpart } from '../../../Src/Hooks/useCounterpart';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useOnline } from '../../../Src/Hooks/useOnline';
import { useFreeTimes } from '../../../Src/Hooks/useRequests';
import { useMe } from '../../../Src/Hooks/useSession';
import SlotPicker from '../Slots/SlotPicker';
import Announcer from './Announcer';
import Composer from './Composer';
import LockedFooter from './LockedFooter';
import MessageList from './MessageList';
import MessageRow from './MessageRow';
import { openProposals } from './proposalView';
import { threadRows } from './threadRows';
import { useMessageWords } from './useMessageWords';

/** The times that there is no point in proposing: the booked one, and those already on offer. */
function slotMarks({ messages, pending }, thread, now) {
  const onOffer = [
    ...openProposals(messages, thread, now),
    ...pending.filter(({ kind, state }) => kind === 'proposal' && state !== 'failed'),
  ];
  return {
    ...Object.fromEntries(onOffer.map(({ slotAt }) => [slotAt, 'proposed'])),
    ...(holdsTime(thread.booking) && { [thread.booking.startAt]: 'booked' }),
  };
}

/** The body of a thread: its messages, what stands below them, and the picker. */
export default function Conversation({ thread, picker, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { id: myId } = useMe();
  const { name } = useCounterpart(thread);
  const conversation = useConversation(thread.id, thread);
  const { messages, status, error, retry, send, discard, resend } = conversation;
  const source = { requestId: thread.id };
  const { data: times } = useFreeTimes(source, { enabled: isUnderWay(thread, now) });
  const list = useRef(null);
  const composer = useRef(null);
  const instead = useAction((slotAt) => send({ kind: 'proposal', slotAt }));

  async function post(...outgoing) {
    instead.clear();
    for (const message of outgoing) await send(message);
    list.current?.toEnd();
  }
  const propose = (slots) => post(...slots.map((slotAt) => ({ kind: 'proposal', slotAt })));

  const writable = isThreadWritable(thread, now);
  const marks = slotMarks(conversation, thread, now);
  const chat = {
    ...{ thread, times, myId, name, now, discard, resend },
    words: useMessageWords(thread),
    writable,
    marks,
    lastProposalSeq: messages.findLast(({ kind }) => kind === 'proposal')?.seq,
    openPicker: picker.open,
    proposeInstead: (slotAt, refusedId) =>
      instead.run(slotAt, () => {
        if (refusedId) discard(refusedId);
        list.current?.toEnd();
      }),
    edit(item) {
      if (item.kind === 'text') composer.current.restore(item.body);
      else picker.open(item.slotAt);
      discard(item.clientId);
    },
  };

  const rows = threadRows(conversation, myId, now);
  const history = {
    data: rows.length > 0 ? rows : undefined,
    isFetching: online && status === 'loading',
    isPaused: !online || status === 'offline',
    error,
    refetch: retry,
  };
  const bookedAt = holdsTime(thread.booking) ? thread.booking.startAt : undefined;
  return (
    <>
      {history.data && online && <ErrorNote error={error} onRetry={retry} />}
      <View style={{ flex: 1 }}>
        <QueryView query={history}>
          {() => (
            <MessageList
              ref={list}
              {...{ thread, conversation, rows }}
              renderRow={(row) => <MessageRow row={row} chat={chat} />}
            />
          )}
        </QueryView>
      </View>
      <Announcer message={messages.at(-1)} chat={chat} />
      <ErrorNote error={instead.error} />
      {writable ? (
        <Composer
          ref={composer}
          requestId={thread.id}
          onSend={(body) => post({ kind: 'text', body })}
          onPropose={picker.open}
        />
      ) : (
        <LockedFooter {...{ thread, name, now }} hasTimes={Object.keys(marks).length > 0} />
      )}
      {picker.shown && (
        <SlotPicker
          source={source}
          title={t(bookedAt ? 'bookings.changeTime' : 'slots.proposeTitle')}
          note={bookedAt && t('slots.keepsBooking', { name, time: format.dayTime(bookedAt) })}
          around={picker.shown.around ?? bookedAt}
          marks={marks}
          actionTitle={(count) => t('slots.propose', { count })}
          onPick={propose}
          onClose={picker.close}
        />
      )}
    </>
  );
}
