import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  Column,
  EmptyView,
  ErrorNote,
  PagedList,
  Pill,
  QueryView,
  Row,
  Screen,
  Segments,
} from '../../../components';
import { useFormat } from '../../../Src/Hooks/useFormat';
import { usePayoutMonths, usePayouts, useSavePayoutFile } from '../../../Src/Hooks/usePayouts';
import { useRefetchOnFocus } from '../../../Src/Hooks/useRefetchOnFocus';
import { size } from '../../../Src/Theme';
import SharerPayouts from './SharerPayouts';

const FILTERS = ['all', 'unpaid', 'paid'];

export default function Payouts() {
  const { t } = useTranslation();
  const query = usePayoutMonths();
  useRefetchOnFocus(query);
  if (query.data?.length > 0) return <Ledger months={query.data} />;
  return (
    <Screen title={t('common.tabs.Payouts')}>
      <QueryView query={query}>
        {() => (
          <EmptyView
            icon="cash-outline"
            title={t('operator.payouts.emptyTitle')}
            text={t('operator.payouts.emptyText')}
            action={t('operator.refresh')}
            onAction={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Ledger({ months }) {
  const { t, i18n } = useTranslation();
  // The oldest month with anything to pay is the one to work on.
  const [month, setMonth] = useState(
    (months.findLast(({ hasUnpaid }) => hasUnpaid) ?? months[0]).month,
  );
  const [shown, setShown] = useState('all');
  const filter = { month, status: shown === 'all' ? undefined : shown };
  const query = usePayouts(filter);
  useRefetchOnFocus(query);
  const file = useSavePayoutFile();
  const download = () => file.mutate({ ...filter, language: i18n.language });

  const filters = (
    <Column gap={4} style={{ paddingHorizontal: size.gutter, paddingBottom: 4 }}>
      <MonthPills months={months} value={month} onChange={setMonth} />
      <Segments
        label={t('operator.payouts.filter')}
        options={FILTERS.map((value) => ({ value, title: t(`operator.payouts.filters.${value}`) }))}
        value={shown}
        onChange={setShown}
      />
      <ErrorNote error={file.error} onRetry={download} />
    </Column>
  );
  const csv = (
    <Button
      kind="text"
      icon="download-outline"
      title={t('operator.payouts.csv')}
      busy={file.isPending}
      onPress={download}
      style={{ marginRight: 8 }}
    />
  );
  return (
    <Screen title={t('common.tabs.Payouts')} actions={csv} pinned={filters} scroll={false}>
      <PagedList
        query={query}
        // The key keeps a recycled row from showing another sharer's error.
        renderItem={({ item }) => <SharerPayouts key={month + item.id} group={item} />}
        empty={
          <EmptyView
            icon="checkmark-done-outline"
            title={t('operator.payouts.noneTitle')}
            text={t('operator.payouts.noneText')}
          />
        }
      />
    </Screen>
  );
}

function MonthPills({ months, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ScrollView horizontal>
      <Row gap={6} role="radiogroup" aria-label={t('operator.payouts.month')}>
        {months.map(({ month, hasUnpaid }) => (
          <Pill
            key={month}
            role="radio"
            title={format.month(month)}
            aria-label={
              hasUnpaid
                ? t('operator.payouts.hasUnpaid', { month: format.month(month) })
                : undefined
            }
            icon={hasUnpaid ? 'time-outline' : 'checkmark'}
            selected={month === value}
            onPress={() => onChange(month)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
