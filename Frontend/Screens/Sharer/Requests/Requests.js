import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function Requests() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Requests')} />;
}
