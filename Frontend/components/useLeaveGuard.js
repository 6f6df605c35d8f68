import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from './Dialog';

/** Asks before unsaved typing is lost. Call the returned function before leaving after a save. */
export function useLeaveGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = { ...t('common.discardDialog', { returnObjects: true }), danger: true };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
