import { MAX_SEARCH_SCHOOLS } from '@advice/shared/limits.js';
import { topicsInQuestion } from '@advice/shared/questionTopics.js';
import { schoolById } from '@advice/shared/schools.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen, toast } from '../../../components';
import { SchoolBox } from '../../../components/SchoolPicker';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { useSchoolSuggestions } from '../../../Src/Hooks/useSchoolSuggestions';
import { useSearchAgain } from '../../../Src/Hooks/useSharerSearch';
import { size } from '../../../Src/Theme';
import QuestionSheet from './QuestionSheet';
import SearchResults from './SearchResults';
import Suggestions from './Suggestions';

/** A notice or a link names a school. Its search replaces the remembered one, with no topics. */
function useLinkedSchool({ route, navigation }) {
  const [{ restored }, change] = useLastSearch();
  const searchAgain = useSearchAgain();
  const schoolId = route.params?.schoolId;
  const follow = useEffectEvent(() => {
    if (schoolById(schoolId)) change({ schoolIds: [schoolId], topics: [] });
    searchAgain();
    navigation.replaceParams({});
  });
  useEffect(() => {
    if (restored && schoolId) follow();
  }, [restored, schoolId]);
  return restored && !schoolId;
}

export default function SearchScreen(props) {
  const { t } = useTranslation();
  const [search, change] = useLastSearch();
  const ready = useLinkedSchool(props);
  const suggestions = useSchoolSuggestions();
  // The text that the question sheet opens with, or null while it is closed.
  const [asking, setAsking] = useState(null);

  function addSchool({ id }) {
    Keyboard.dismiss();
    const schoolIds = [...new Set([...search.schoolIds, id])];
    if (schoolIds.length <= MAX_SEARCH_SCHOOLS) change({ schoolIds });
    else toast(t('search.tooManySchools', { max: MAX_SEARCH_SCHOOLS }));
  }
  const askTyped = () => {
    setAsking(suggestions.text);
    suggestions.clear();
  };
  function takeBest() {
    const school = suggestions.best();
    if (school) {
      suggestions.clear();
      addSchool(school);
    } else if (topicsInQuestion(suggestions.text).length > 0) askTyped();
  }

  const box = (
    <View style={styles.box}>
      <SchoolBox
        hideLabel
        label={t('search.schoolLabel')}
        suggestions={suggestions}
        onSubmitEditing={takeBest}
      />
    </View>
  );
  return (
    <Screen title={t('search.title')} pinned={box} scroll={false}>
      {suggestions.schools ? (
        <Suggestions suggestions={suggestions} onPick={addSchool} onAsk={askTyped} />
      ) : (
        ready && <SearchResults onAddSchool={addSchool} onAsk={() => setAsking(search.question)} />
      )}
      {asking !== null && <QuestionSheet text={asking} onClose={() => setAsking(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: size.gutter, paddingBottom: 6 } });
