import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat } from '../../utils/format';

export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormat(t, i18n.language), [t, i18n.language]);
}
