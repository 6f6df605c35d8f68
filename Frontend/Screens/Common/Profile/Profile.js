import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function Profile() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Profile')} />;
}
