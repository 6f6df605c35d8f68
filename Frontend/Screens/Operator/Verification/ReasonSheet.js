import { LENGTH } from '@advice/shared/limits.js';
import { reasonSchema } from '@advice/shared/schemas/operator.js';
import { useTranslation } from 'react-i18next';
import { Button, confirmDiscard, FormFailure, FormText, Sheet } from '../../../components';
import { useSchemaForm } from '../../../Src/Hooks/useSchemaForm';
import { useDecision } from '../../../Src/Hooks/useVerification';

/** Takes the reason that the sharer will read. decision: reject or request-proof. */
export default function ReasonSheet({ child, decision, onDecided, onClose }) {
  const { t } = useTranslation();
  const words = t(`operator.decision.${decision}`, { returnObjects: true });
  const form = useSchemaForm(reasonSchema, {
    defaultValues: { reason: '' },
    action: useDecision(child, decision),
    onSuccess: () => onDecided(decision),
  });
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
