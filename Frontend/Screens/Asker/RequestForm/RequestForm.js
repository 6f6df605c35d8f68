import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../components';
import { useSharer } from '../../../Src/Hooks/useSharer';
import RequestFields from './RequestFields';

/** Params: `sharerId`, and optionally `childId`, and `topics` and `slotAt` to start from. */
export default function RequestForm({ route }) {
  const { t } = useTranslation();
  const { sharerId, childId, topics, slotAt } = route.params;
  const query = useSharer(sharerId, childId);
  if (query.data) return <RequestFields sharer={query.data} {...{ topics, slotAt }} />;
  return (
    <Screen title={t('chats.form.title')}>
      <QueryView query={query} />
    </Screen>
  );
}
