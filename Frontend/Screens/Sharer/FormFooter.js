import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormFailure, Note } from '../../components';

/**
 * A long form's button. A field's error may be scrolled out of sight, so the field is named here
 * too. `labels` has the key of each field's label.
 */
export default function FormFooter({ form, title, labels }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const fields = Object.keys(labels)
    .filter((name) => errors[name])
    .map((name) => t(labels[name]))
    .join(t('sharer.listSeparator'));
  return (
    <>
      {fields ? <Note tone="error" text={t('sharer.checkFields', { fields })} /> : null}
      <FormFailure form={form} />
      <Button title={title} busy={form.busy} onPress={form.submit} />
    </>
  );
}
