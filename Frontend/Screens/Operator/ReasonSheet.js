import { LENGTH } from '@advice/shared/limits.js';
import { useTranslation } from 'react-i18next';
import { Button, confirmDiscard, FormFailure, FormText, Sheet } from '../../components';

/** Takes a reason that the sharer will read. words: `{ title, effect, example, send }`. */
export default function ReasonSheet({ form, words, onClose, children }) {
  const { t } = useTranslation();
  async function close() {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      visible
      title={words.title}
      subtitle={words.effect}
      onClose={close}
      footer={<Button title={words.send} busy={form.busy} onPress={form.submit} />}
    >
      {children}
      <FormText
        multiline
        form={form}
        name="reason"
        length={LENGTH.rejectReason}
        label={t('operator.facts.reason')}
        placeholder={words.example}
      />
      <FormFailure form={form} />
    </Sheet>
  );
}
