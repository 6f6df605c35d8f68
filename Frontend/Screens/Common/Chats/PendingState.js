import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, Icon, Row } from '../../../components';
import NearestTimes from '../Slots/NearestTimes';
import SendFailure from './SendFailure';

// Sending the same thing again cannot change these answers.
const FINAL = ['contact_details', 'invalid_input', 'slot_too_soon', 'slot_taken', 'already_talked'];

/** Under a message that the server does not have yet: waiting, or refused and what to do. */
export default function PendingState({ item, chat }) {
  const { t } = useTranslation();
  const { state, error, kind, clientId } = item;
  if (state === 'sending') return null;
  if (state === 'queued') {
    return (
      <Row gap={4} style={styles.end}>
        <Icon name="time-outline" size={13} />
        <AppText variant="caption" color="secondary">
          {t('chats.queued')}
        </AppText>
      </Row>
    );
  }
  const canEdit = kind === 'text' ? chat.writable : Boolean(chat.openPicker);
  return (
    <Column gap={4}>
      <SendFailure error={error} text={item.body} style={styles.end} />
      {chat.openPicker && (
        <NearestTimes
          slots={error?.details?.nearest}
          marks={chat.marks}
          title={t('slots.proposeNearest')}
          onPick={(slotAt) => chat.proposeInstead(slotAt, clientId)}
        />
      )}
      <Row gap={16} style={styles.actions}>
        {chat.writable && !FINAL.includes(error?.code) && (
          <Button kind="text" title={t('common.retry')} onPress={() => chat.resend(clientId)} />
        )}
        {canEdit && <Button kind="text" title={t('common.edit')} onPress={() => chat.edit(item)} />}
        <Button
          kind="text"
          color="red"
          title={t('chats.discard')}
          onPress={() => chat.discard(clientId)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { maxWidth: '100%', alignSelf: 'flex-end', marginTop: 4 },
  actions: { alignSelf: 'flex-end', marginBottom: -8 },
});
