import { LENGTH } from '@advice/shared/limits.js';
import { topicsInQuestion } from '@advice/shared/questionTopics.js';
import { questionSchema } from '@advice/shared/schemas/search.js';
import { TOPICS } from '@advice/shared/topics.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirmDiscard,
  FormControl,
  FormText,
  Sheet,
  TopicChooser,
} from '../../../components';
import { useAction } from '../../../Src/Hooks/useAction';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { useSchemaForm } from '../../../Src/Hooks/useSchemaForm';

/** Topics follow the words as they come and go. Those switched by hand stay as they were put. */
function followQuestion(topics, before, after) {
  const [was, is] = [before, after].map(topicsInQuestion);
  return TOPICS.filter((topic) =>
    was.includes(topic) === is.includes(topic) ? topics.includes(topic) : is.includes(topic),
  );
}

/** The asker's question, which starts as `text`, with its topics and their own cram school. */
export default function QuestionSheet({ text, onClose }) {
  const { t } = useTranslation();
  const [search, change] = useLastSearch();
  const form = useSchemaForm(questionSchema, {
    defaultValues: {
      question: text,
      topics: followQuestion(search.topics, search.question, text),
      cramSchool: search.cramSchool,
    },
    action: useAction(change),
    onSuccess: () => onClose(),
  });
  const { question, topics, cramSchool } = useWatch({ control: form.control });

  const type = (typed) => {
    form.setValue('question', typed, { shouldValidate: true });
    form.setValue('topics', followQuestion(topics, question, typed));
  };
  async function close() {
    const unsaved = question !== search.question || cramSchool !== search.cramSchool;
    if (!unsaved || (await confirmDiscard())) onClose();
  }

  const clear = question ? (
    <Button kind="text" title={t('search.question.remove')} onPress={() => type('')} />
  ) : null;
  return (
    <Sheet
      visible
      onClose={close}
      title={t('search.question.title')}
      subtitle={t('search.question.subtitle')}
      footer={<Button title={t('search.question.apply')} onPress={form.submit} />}
    >
      <FormText
        form={form}
        name="question"
        multiline
        autoFocus
        hideLabel
        label={t('search.question.label')}
        placeholder={t('search.question.placeholder')}
        length={LENGTH.firstMessage}
        onChangeText={type}
      />
      <FormControl
        form={form}
        name="topics"
        label={t('common.topicsLabel')}
        hint={question.trim() && topics.length === 0 ? t('search.question.noTopics') : undefined}
      >
        {(field) => <TopicChooser {...field} />}
      </FormControl>
      <FormText
        form={form}
        name="cramSchool"
        label={t('common.optional', { label: t('search.question.cramSchool') })}
        placeholder={t('search.question.cramPlaceholder')}
        hint={t('search.question.cramHint')}
        length={LENGTH.cramSchool}
      />
      {search.question ? clear : null}
    </Sheet>
  );
}
