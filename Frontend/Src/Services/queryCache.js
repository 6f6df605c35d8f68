import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { createRecords } from './Cache/records';
import { logFailure } from '../../utils/state/deviceLog';

// Android reads at most about 2 MB in a row, and a Japanese character takes three bytes.
export const CACHE_CHARACTERS = 600_000;
const STORED_PAGES = 3;

const isPassingFault = (error) => error.code === 'offline' || error.status >= 500;

const defaultOptions = {
  queries: {
    staleTime: 10_000,
    // A query that is collected also leaves the stored cache, which offline reading relies on.
    gcTime: Infinity,
    retry: (failures, error) => failures < 1 && isPassingFault(error),
  },
};

function forStorage({ state, ...query }) {
  const { pages, pageParams } = state.data ?? {};
  const data = pageParams
    ? { pages: pages.slice(0, STORED_PAGES), pageParams: pageParams.slice(0, STORED_PAGES) }
    : state.data;
  // Stored data may have changed while the app was closed, so it is refetched on first use.
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...query, state: { ...state, ...settled, data } };
}

/** Keeps the most recently updated queries that fit. */
function serialize(stored) {
  let room = CACHE_CHARACTERS;
  const queries = stored.clientState.queries
    .map(forStorage)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } });
}

/** One account's QueryClient, filled from its storage. Queries opt in with `meta.persist`. */
export async function openQueryCache(storage) {
  const queryClient = new QueryClient({ defaultOptions });
  const [stopStoring, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'cache', throttleTime: 500, serialize }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
    },
  });
  // The persister discards a cache that it cannot read; the app then starts with an empty one.
  await restored.catch(logFailure('storage', 'restore cache'));
  const close = () => {
    stopStoring();
    queryClient.clear();
  };
  return { queryClient, records: createRecords(queryClient), close };
}
