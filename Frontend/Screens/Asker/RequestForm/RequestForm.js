import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../components';
import { useSharer } from '../../../Src/Hooks/useSharer';
import SharerGone, { isGone } from '../SharerDetail/SharerGone';
import RequestFields from './RequestFields';

/** Params: `sharerId`, and optionally `childId` and the `topics` to start from. */
export default function RequestForm({ route }) {
  const { t } = useTranslation();
  const { sharerId, childId, topics } = route.params;
  const query = useSharer(sharerId, childId);
  if (query.data?.child) return <RequestFields sharer={query.data} topics={topics} />;
  return (
    <Screen title={t('chats.form.title')}>
      {query.data || isGone(query) ? <SharerGone /> : <QueryView query={query} />}
    </Screen>
  );
}
