import { REPORT_STATUSES } from '@advice/shared/reportLifecycle.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyView, IconButton, PagedList, Screen, Segments } from '../../../components';
import { useReports } from '../../../Src/Hooks/useReports';
import { size } from '../../../Src/Theme';
import ReportCard from './ReportCard';

export default function Reports() {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const query = useReports(status);
  return (
    <Screen
      wide
      scroll={false}
      title={t('common.tabs.Reports')}
      actions={
        <IconButton
          icon="refresh"
          color="link"
          label={t('safety.queue.refresh')}
          onPress={() => query.refetch()}
        />
      }
      pinned={
        <Segments
          label={t('safety.queue.show')}
          options={REPORT_STATUSES.map((value) => ({
            value,
            title: t(`safety.queue.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
          style={styles.filter}
        />
      }
    >
      <PagedList
        key={status}
        query={query}
        renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
        empty={
          <EmptyView
            icon="flag-outline"
            {...t(`safety.queue.empty.${status}`, { returnObjects: true })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: 480, marginHorizontal: size.gutter, marginVertical: 4 },
});
