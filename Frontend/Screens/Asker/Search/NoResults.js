import { useTranslation } from 'react-i18next';
import { EmptyView, ErrorNote } from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { useSchoolSaving } from '../SavedSchools/schoolSaving';

/** Why a search is empty, and what to do. `anyTopic` is how many it would find with no topics. */
export default function NoResults({ anyTopic }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [{ schoolIds }, change] = useLastSearch();
  const saving = useSchoolSaving();

  if (anyTopic > 0) {
    return (
      <EmptyView
        icon="chatbubbles-outline"
        title={t('search.empty.topicsTitle')}
        text={t('search.empty.topicsText', { count: anyTopic, number: format.number(anyTopic) })}
        action={t('search.empty.clearTopics')}
        onAction={() => change({ topics: [] })}
      />
    );
  }
  if (schoolIds.length === 0) {
    return (
      <EmptyView
        icon="people-outline"
        title={t('search.empty.nobodyTitle')}
        text={t('search.empty.nobodyText')}
      />
    );
  }

  const several = schoolIds.length > 1;
  const unsaved = schoolIds.filter((id) => !saving.isSaved(id));
  const offer = {
    icon: 'school-outline',
    text: t(several ? 'search.empty.saveManyText' : 'search.empty.saveText'),
    action: t(several ? 'search.empty.saveMany' : 'search.saved.save'),
    onAction: () => saving.run({ schoolIds: unsaved, saved: true }),
    busy: saving.busy,
  };
  const waiting = { icon: 'notifications-outline', text: t('search.empty.savedText') };
  return (
    <EmptyView
      title={t(several ? 'search.empty.schoolsTitle' : 'search.empty.schoolTitle')}
      {...(unsaved.length > 0 ? offer : waiting)}
    >
      <ErrorNote error={saving.error} />
    </EmptyView>
  );
}
