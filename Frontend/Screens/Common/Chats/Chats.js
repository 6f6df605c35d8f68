import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';

export default function Chats() {
  const { t } = useTranslation();
  return <Screen title={t('common.tabs.Chats')} />;
}
