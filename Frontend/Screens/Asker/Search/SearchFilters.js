import { schoolById, shortSchoolName } from '@advice/shared/schools.js';
import { TOPICS } from '@advice/shared/topics.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Pill, PillStrip, Tap, TopicChooser } from '../../../components';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { useSavedSchoolIds } from '../../../Src/Hooks/useSavedSchools';
import { radius, size, useStyles } from '../../../Src/Theme';

/** Topics that are on from the start come first, where they are seen. A tap moves none. */
function TopicStrip({ value, onChange }) {
  const [order] = useState(() => [...new Set([...value, ...TOPICS])]);
  return <TopicChooser scroll topics={order} value={value} onChange={onChange} />;
}

/** The chosen schools with the saved ones after them, the topics, and the typed question. */
export default function SearchFilters({ onAddSchool, onAsk }) {
  const { t } = useTranslation();
  const styles = useStyles(build);
  const navigation = useNavigation();
  const [{ schoolIds, topics, question }, change] = useLastSearch();
  const otherSaved = useSavedSchoolIds().filter((id) => !schoolIds.includes(id));
  const remove = (id) => change({ schoolIds: schoolIds.filter((each) => each !== id) });
  return (
    <Column gap={2}>
      {/* A new key scrolls it back to the start, where the chosen schools are. */}
      <PillStrip key={schoolIds.length}>
        {schoolIds.map(schoolById).map((school) => (
          <Pill
            key={school.id}
            selected
            role="button"
            title={shortSchoolName(school)}
            aria-label={t('search.removeSchool', { name: school.name })}
            endIcon="close"
            onPress={() => remove(school.id)}
          />
        ))}
        <Pill
          icon="bookmark-outline"
          title={t('search.saved.title')}
          onPress={() => navigation.navigate('SavedSchools')}
        />
        {question ? null : (
          <Pill
            icon="chatbubble-ellipses-outline"
            title={t('search.question.open')}
            onPress={onAsk}
          />
        )}
        {otherSaved.map(schoolById).map((school) => (
          <Pill
            key={school.id}
            icon="add"
            title={shortSchoolName(school)}
            aria-label={t('search.addSchool', { name: school.name })}
            onPress={() => onAddSchool(school)}
          />
        ))}
      </PillStrip>
      <TopicStrip key={question} value={topics} onChange={(chosen) => change({ topics: chosen })} />
      {question ? (
        <Tap
          aria-label={t('search.question.edit', { question })}
          onPress={onAsk}
          style={styles.question}
        >
          <Icon name="chatbubble-ellipses" size={16} color="link" />
          <AppText variant="small" numberOfLines={1} style={styles.questionText}>
            {question}
          </AppText>
          <Icon name="pencil" size={14} color="link" />
        </Tap>
      ) : null}
    </Column>
  );
}

const build = (palette) => ({
  question: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    backgroundColor: palette.selected,
  },
  questionText: { flex: 1 },
});
