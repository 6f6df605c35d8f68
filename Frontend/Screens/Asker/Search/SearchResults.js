import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Note, PagedList } from '../../../components';
import { useLastSearch } from '../../../Src/Hooks/useLastSearch';
import { useOnline } from '../../../Src/Hooks/useOnline';
import { itemsOf } from '../../../Src/Hooks/usePagedQuery';
import { useSharerSearch } from '../../../Src/Hooks/useSharerSearch';
import { size } from '../../../Src/Theme';
import NoResults from './NoResults';
import ResultsBar from './ResultsBar';
import SearchFilters from './SearchFilters';
import SharerCard from './SharerCard';

const PARTIAL_HEADING = { heading: true };

function toRows(cards) {
  const firstPartial = cards.findIndex((card) => !card.coversAll);
  if (firstPartial < 0) return cards;
  return [...cards.slice(0, firstPartial), PARTIAL_HEADING, ...cards.slice(firstPartial)];
}

const keyOf = (row) => (row.heading ? 'heading' : row.child.id);
const typeOf = (row) => (row.heading ? 'heading' : 'card');

export default function SearchResults({ onAddSchool, onAsk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const [search] = useLastSearch();
  const query = useSharerSearch(search);
  const { data, isPlaceholderData } = query;
  const rows = useMemo(() => toRows(itemsOf({ data })), [data]);
  const counts = data?.pages[0];

  // Stable, or the list would draw every card again whenever the query's state changes.
  const renderRow = useCallback(
    ({ item }) =>
      item.heading ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color="secondary"
          style={styles.part}
        >
          {t('search.partialHeading')}
        </AppText>
      ) : (
        <SharerCard
          sharer={item}
          topics={search.topics}
          style={isPlaceholderData && styles.outgoing}
          onPress={() =>
            navigation.navigate('SharerDetail', { sharerId: item.id, childId: item.child.id })
          }
        />
      ),
    [t, search.topics, isPlaceholderData, navigation],
  );
  const header = (
    <>
      <SearchFilters onAddSchool={onAddSchool} onAsk={onAsk} />
      {rows.length > 0 && <ResultsBar total={counts.total} />}
      {rows.length > 0 && !online && (
        <Note tone="quiet" icon="time" text={t('search.offlineResults')} style={styles.note} />
      )}
    </>
  );
  // "Nobody yet" from the stored cache may no longer be true, so offline it is not claimed.
  const unconfirmed = query.isPaused && rows.length === 0;
  return (
    <PagedList
      query={unconfirmed ? { ...query, data: undefined } : query}
      rows={rows}
      header={header}
      empty={<NoResults anyTopic={counts?.anyTopic} />}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: size.gutter, paddingBottom: 24 },
  part: { paddingTop: 8 },
  note: { paddingBottom: 10 },
  outgoing: { opacity: 0.5 },
});
