import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function Rating() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
