import { useFormState } from 'react-hook-form';
import { Button, ErrorNote, FormFailure } from '../../components';

/** A long form's button. A field's error may be scrolled out of sight, so it is noted here too. */
export default function FormFooter({ form, title }) {
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <ErrorNote error={Object.keys(errors).length > 0 && { code: 'invalid_input' }} />
      <FormFailure form={form} />
      <Button title={title} busy={form.busy} onPress={form.submit} />
    </>
  );
}
