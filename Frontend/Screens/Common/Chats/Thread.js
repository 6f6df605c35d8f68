import { arrangingProblem } from '@advice/shared/proposalLifecycle.js';
import { SECOND } from '@advice/shared/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialCircle, QueryView, Screen } from '../../../components';
import SafetyMenu from '../../../components/SafetyMenu';
import { useCounterpart } from '../../../Src/Hooks/useCounterpart';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import { useThread } from '../../../Src/Hooks/useThreads';
import Conversation from './Conversation';
import ThreadStatus from './ThreadStatus';

/** The param `open: 'picker'` opens it ready to propose a time. */
export default function Thread({ route, navigation }) {
  const { t } = useTranslation();
  const { requestId, open } = route.params;
  const query = useThread(requestId);
  const thread = query.data;
  const now = useServerNow(10 * SECOND, thread?.closesAt);
  const { name, nickname, school } = useCounterpart(thread);
  const [opened, setOpened] = useState(null);

  const canArrange = Boolean(thread) && !arrangingProblem(thread, now);
  const picker = {
    shown: canArrange && (opened ?? (open === 'picker' && {})),
    open: canArrange ? (around) => setOpened({ around }) : null,
    close() {
      setOpened(null);
      if (open) navigation.setParams({ open: undefined });
    },
  };
  return (
    <Screen
      title={name ?? t('common.tabs.Chats')}
      subtitle={school}
      start={thread && <InitialCircle name={nickname} size={34} />}
      actions={<SafetyMenu person={thread?.counterpart} requestId={requestId} />}
      pinned={thread && <ThreadStatus thread={thread} now={now} onPropose={picker.open} />}
      scroll={false}
    >
      <QueryView query={query}>{() => <Conversation {...{ thread, picker, now }} />}</QueryView>
    </Screen>
  );
}
