import { schoolById } from '@advice/shared/schools.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** How the other person of a request or a booking is shown: `{ name, nickname, school }`. */
export function useCounterpart(record) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!record) return {};
  const { counterpart, child } = record;
  const nickname = counterpart.deleted ? null : counterpart.nickname;
  const school = [schoolById(child.schoolId)?.name, child.grade && format.grade(child.grade)];
  return {
    nickname,
    name: nickname ?? t('common.deletedUser'),
    school: school.filter(Boolean).join(' · '),
  };
}
