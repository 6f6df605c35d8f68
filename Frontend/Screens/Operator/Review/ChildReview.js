import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function ChildReview() {
  const { t } = useTranslation();
  return <Screen title={t('common.appName')} />;
}
