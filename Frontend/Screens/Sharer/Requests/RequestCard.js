import { requestActions } from '@advice/shared/requestLifecycle.js';
import { slotProblem } from '@advice/shared/slots.js';
import { DAY, SECOND, toMs } from '@advice/shared/time.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ErrorNote,
  Panel,
  Row,
  Rule,
  StatusTag,
  Tag,
  TopicPills,
} from '../../../components';
import { useCounterpart } from '../../../Src/Hooks/useCounterpart';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useAnswerRequest, useFreeTimes } from '../../../Src/Hooks/useRequests';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import Counterpart from '../../Common/Chats/Counterpart';
import OfferedTimes from './OfferedTimes';

export default function RequestCard({ request, onDecline }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useServerNow(10 * SECOND);
  const { name } = useCounterpart(request);
  const { id: requestId, proposedSlots, topics } = request;
  const answer = useAnswerRequest(requestId, 'accept');
  const { data: times } = useFreeTimes({ requestId }, { enabled: proposedSlots.length > 0 });
  const [picked, setPicked] = useState(null);

  const isOpen = requestActions(request, 'sharer', now).includes('accept');
  const left = toMs(request.expiresAt) - now;
  const obstacleTo = (slotAt) =>
    slotProblem(slotAt, now) ? 'lapsed' : times?.taken.includes(slotAt) && 'taken';
  const slotAt = picked && !obstacleTo(picked) ? picked : null;

  const accept = () => answer.run({ slotAt }, () => navigation.navigate('Thread', { requestId }));
  function pick(other) {
    answer.clear();
    setPicked(other);
  }

  return (
    <Panel role="group" aria-label={name}>
      <Counterpart record={request} />
      {topics.length > 0 && <TopicPills topics={topics} />}
      <AppText selectable>{request.message}</AppText>
      <Rule />
      <Row wrap between>
        <AppText variant="label">{t('chats.requests.honorarium')}</AppText>
        <AppText variant="figure">{format.yen(request.price)}</AppText>
      </Row>
      <Row wrap between>
        <AppText variant="label">{t('chats.requests.times')}</AppText>
        {isOpen ? (
          <Tag
            tone={left < DAY ? 'red' : 'amber'}
            icon="hourglass-outline"
            title={t('chats.requests.replyWithin', { timeLeft: format.timeLeft(left) })}
          />
        ) : (
          <StatusTag kind="request" status="expired" />
        )}
      </Row>
      <OfferedTimes slots={proposedSlots} value={slotAt} obstacleTo={obstacleTo} onChange={pick} />
      <ErrorNote error={answer.error} />
      {isOpen && (
        <Row wrap gap={10}>
          <Button
            compact
            kind="outline"
            title={t('chats.actions.decline')}
            onPress={onDecline}
            style={styles.decline}
          />
          <Button
            compact
            title={t(slotAt ? 'chats.requests.acceptAndBook' : 'chats.actions.acceptOnly')}
            busy={answer.busy}
            onPress={accept}
            style={styles.accept}
          />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  decline: { flexGrow: 1, flexBasis: 90 },
  accept: { flexGrow: 2, flexBasis: 150 },
});
