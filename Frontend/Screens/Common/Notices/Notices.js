import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function Notices() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
