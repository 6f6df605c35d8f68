import { useRef } from 'react';
import { confirm } from '../../components';

/**
 * A form's action that runs once the person agrees to `questionAbout(values)`, if there is one.
 * A retry does not ask the same thing again.
 */
export function useAskFirst(action, questionAbout) {
  const agreed = useRef(null);
  async function run(values, onSuccess) {
    const question = questionAbout(values);
    if (question && question.message !== agreed.current) {
      if (!(await confirm(question))) return;
      agreed.current = question.message;
    }
    await action.run(values, onSuccess);
  }
  return { ...action, run };
}
