import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function Bookings() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Bookings')} />;
}
