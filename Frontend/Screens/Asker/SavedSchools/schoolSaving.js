import { schoolById } from '@advice/shared/schools.js';
import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '../../../components';
import { useSavedSchoolIds, useSetSchoolsSaved } from '../../../Src/Hooks/useSavedSchools';

/** The saving mutation, with `isSaved(schoolId)`, `set(schoolId, saved)` and `retry()`. */
export function useSchoolSaving() {
  const { t } = useTranslation();
  const savedIds = useSavedSchoolIds();
  const mutation = useSetSchoolsSaved();
  const set = (schoolId, saved) =>
    mutation.mutate(
      { schoolIds: [schoolId], saved },
      { onSuccess: () => toast(t(saved ? 'search.saved.added' : 'search.saved.removed')) },
    );
  return {
    ...mutation,
    set,
    isSaved: (schoolId) => savedIds.includes(schoolId),
    retry: () => mutation.mutate(mutation.variables),
  };
}

export function SaveToggle({ saving, schoolId }) {
  const { t } = useTranslation();
  const saved = saving.isSaved(schoolId);
  const { name } = schoolById(schoolId);
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      color="link"
      label={t(saved ? 'search.saved.unsave' : 'search.saved.saveName', { name })}
      disabled={saving.isPending}
      onPress={() => saving.set(schoolId, !saved)}
    />
  );
}
