import { japanMonth } from '@advice/shared/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useServerNow } from '../../../Src/Hooks/useServerNow';

const ICONS = {
  topics: 'checkmark-circle',
  same_cram_school: 'people',
  topic_rating: 'thumbs-up',
  free_soon: 'time',
  well_rated: 'thumbs-up',
  answers: 'chatbubble-ellipses',
  exam: 'school',
};

/** "Took the exam last year · SAPIX". The exam is in February of the year of entry. */
export function useExamText() {
  const { t } = useTranslation();
  const thisYear = Number(japanMonth(useServerNow(3_600_000)).slice(0, 4));
  return ({ entryYear, cramSchool }) => {
    const key = ['examThisYear', 'examLastYear'][thisYear - entryYear] ?? 'examInYear';
    const when = t(`search.reasons.${key}`, { year: entryYear });
    return cramSchool ? `${when} · ${cramSchool}` : when;
  };
}

function topicsKey({ count, of }) {
  if (count < of) return 'some_topics';
  return { 1: 'one_topic', 2: 'both_topics' }[count] ?? 'all_topics';
}

/** Why the server suggests this sharer. */
export default function Reasons({ sharer: { reasons, child } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const examText = useExamText();

  function wordsFor(reason) {
    const { kind, count, of, percent, topic, average, at } = reason;
    if (kind === 'exam') return examText(child);
    return t(`search.reasons.${kind === 'topics' ? topicsKey(reason) : kind}`, {
      of,
      percent,
      number: count,
      average: average?.toFixed(1),
      topic: topic && t(`common.topics.${topic}`),
      time: at && format.dayTime(at),
      cramSchool: child.cramSchool,
    });
  }
  return (
    <Column gap={4}>
      {reasons.map((reason) => (
        <Row key={reason.kind} top gap={5}>
          <Icon name={ICONS[reason.kind]} size={15} color="teal" style={styles.icon} />
          <AppText variant="small">{wordsFor(reason)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ icon: { marginTop: 1 } });
