import { MINUTE, toMs } from '@advice/shared/time.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  Note,
  QueryView,
  Row,
  SafetyMenu,
  Screen,
} from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { useRefetchOnFocus } from '../../../Src/Hooks/useRefetchOnFocus';
import { useServerNow } from '../../../Src/Hooks/useServerNow';
import { useMe } from '../../../Src/Hooks/useSession';
import { useSharer } from '../../../Src/Hooks/useSharer';
import AskAgainNote from '../../Common/Safety/AskAgainNote';
import SharerCard from '../Search/SharerCard';
import SharerGone, { isGone } from './SharerGone';
import SharerProfile from './SharerProfile';

function RequestBar({ sharer, topics, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: sharerId, child, requestId, askAgainAt } = sharer;
  const now = useServerNow(MINUTE);
  if (!requestId && askAgainAt && toMs(askAgainAt) > now) return <AskAgainNote at={askAgainAt} />;
  const open = () =>
    requestId
      ? navigation.navigate('Thread', { requestId })
      : navigation.navigate('RequestForm', { sharerId, childId: child.id, topics });
  return (
    <Row gap={16}>
      <Column gap={0} style={{ maxWidth: '50%' }}>
        <Row wrap gap={0} style={{ alignItems: 'baseline', columnGap: 4 }}>
          <AppText variant="figure">{format.yen(sharer.pricePer30)}</AppText>
          <AppText variant="caption" color="secondary">
            {t('search.detail.perCall')}
          </AppText>
        </Row>
        <AppText variant="caption" color="secondary">
          {t('common.operatorPays')}
        </AppText>
      </Column>
      <Button
        title={t(requestId ? 'search.detail.openChat' : 'search.detail.request')}
        onPress={open}
        style={{ flex: 1 }}
      />
    </Row>
  );
}

/** What a sharer sees above their own page: whether it is public, and their card. */
function Preview({ sharer }) {
  const { t } = useTranslation();
  const label = (key) => (
    <AppText variant="label" color="secondary">
      {t(`search.detail.${key}`)}
    </AppText>
  );
  return (
    <>
      <Note
        tone={sharer.listed ? 'info' : 'warn'}
        icon={sharer.listed ? 'eye' : 'eye-off'}
        text={t(sharer.listed ? 'search.detail.previewListed' : 'search.detail.previewUnlisted')}
      />
      {label('previewCard')}
      <SharerCard sharer={sharer} />
      {label('previewProfile')}
    </>
  );
}

export default function SharerDetail({ route, navigation }) {
  const { t } = useTranslation();
  const { sharerId, childId } = route.params;
  const own = useMe().id === sharerId;
  const [search] = useLastSearch();
  const topics = own ? [] : search.topics;
  const query = useSharer(sharerId, childId);
  useRefetchOnFocus(query);
  const title = t(own ? 'search.detail.previewTitle' : 'search.detail.title');

  if (isGone(query)) {
    return (
      <Screen title={title}>
        <SharerGone own={own} />
      </Screen>
    );
  }
  const { data } = query;
  return (
    <Screen
      title={title}
      actions={<SafetyMenu person={data} />}
      footer={data && !own && <RequestBar sharer={data} topics={topics} navigation={navigation} />}
    >
      <QueryView query={query}>
        {(sharer) => (
          <>
            {own && <Preview sharer={sharer} />}
            <SharerProfile sharer={sharer} topics={topics} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
