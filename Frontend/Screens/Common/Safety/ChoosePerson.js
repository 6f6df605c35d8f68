import { useTranslation } from 'react-i18next';
import {
  AppText,
  EmptyView,
  InitialCircle,
  ListRow,
  PagedList,
  Panel,
  Screen,
} from '../../../components';
import { useCounterpart } from '../../../Src/Hooks/useCounterpart';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { itemsOf } from '../../../Src/Hooks/usePagedQuery';
import { useThreads } from '../../../Src/Hooks/useThreads';

function ThreadChoice({ thread, onChoose }) {
  const format = useFormat();
  const { name, nickname, school } = useCounterpart(thread);
  return (
    <Panel flush>
      <ListRow
        start={<InitialCircle name={nickname} />}
        title={name}
        detail={[format.date(thread.createdAt), school].filter(Boolean).join(' · ')}
        onPress={() => onChoose({ userId: thread.counterpart.id, requestId: thread.id })}
      />
    </Panel>
  );
}

/** A row for each thread rather than each person, since a report quotes from one thread. */
export default function ChoosePerson({ onChoose }) {
  const { t } = useTranslation();
  const query = useThreads();
  return (
    <Screen title={t('safety.report.title')} scroll={false}>
      <PagedList
        query={query}
        header={
          itemsOf(query).length > 0 && (
            <AppText role="heading" aria-level={2} variant="heading" style={{ marginBottom: 12 }}>
              {t('safety.report.who')}
            </AppText>
          )
        }
        renderItem={({ item }) => <ThreadChoice thread={item} onChoose={onChoose} />}
        empty={
          <EmptyView icon="flag-outline" {...t('safety.report.nobody', { returnObjects: true })} />
        }
      />
    </Screen>
  );
}
