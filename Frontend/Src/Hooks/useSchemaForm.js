import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

/** The fields of this form that a refusal names, as `[name, problem]` pairs. */
function fieldProblems(error, values, fieldForCode) {
  const field = fieldForCode?.[error.code];
  if (field) return [[field, error.code]];
  return Object.entries(error.details?.fields ?? {}).filter(
    ([name]) => name.split('.')[0] in values,
  );
}

/**
 * react-hook-form with a Shared schema. It adds `submit()`, `busy`, `dirty` and `failure`.
 * `onSubmit` gets the parsed values; if it rejects, what was typed stays and the error shows beside
 * its field, or else as `failure`. `fieldForCode` sends a code to a field.
 */
export function useSchemaForm(schema, { onSubmit, fieldForCode, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options });
  const [failure, setFailure] = useState(null);
  const [gate] = useState(createGate);

  const send = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const problems = fieldProblems(error, form.getValues(), fieldForCode);
      if (problems.length === 0) setFailure(error);
      problems.forEach(([name, message], index) =>
        form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
      );
    }
  });
  const submit = () =>
    gate(() => {
      setFailure(null);
      return send();
    });

  const { isSubmitting: busy, isDirty: dirty } = form.formState;
  return { ...form, submit, busy, dirty, failure };
}

/** Lets one task through at a time: a double tap lands before `busy` has rendered. */
function createGate() {
  let running = null;
  return (task) =>
    (running ??= task().finally(() => {
      running = null;
    }));
}
