import { topicsInQuestion } from '@advice/shared/questionTopics.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ListRow, Panel } from '../../../components';
import { SchoolSuggestions } from '../../../components/SchoolPicker';
import { size } from '../../../Src/Theme';

/** What the search box offers: schools and, where the text reads as a question, its topics. */
export default function Suggestions({ suggestions, onPick, onAsk }) {
  const { t } = useTranslation();
  const topics = topicsInQuestion(suggestions.text);
  const onlyQuestion = topics.length > 0 && suggestions.schools.length === 0;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!onlyQuestion && <SchoolSuggestions suggestions={suggestions} onPick={onPick} />}
      {topics.length > 0 && (
        <Panel flush>
          <ListRow
            icon="chatbubble-ellipses-outline"
            title={t('search.question.useTyped')}
            detail={topics.map((topic) => t(`common.topics.${topic}`)).join(' · ')}
            onPress={onAsk}
          />
        </Panel>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 10, padding: size.gutter, paddingTop: 6 } });
