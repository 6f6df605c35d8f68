import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';
import { fetchSharerCounts } from '../Services/sharers';

async function countsBySchool({ signal }) {
  const { items } = await fetchSharerCounts(signal);
  return Object.fromEntries(items.map(({ schoolId, sharerCount }) => [schoolId, sharerCount]));
}

/** How many sharers each school has, by its id, once known. A school with none is left out. */
export const useSharerCounts = () =>
  useQuery({
    queryKey: queryKeys.sharerCounts(),
    queryFn: countsBySchool,
    meta: { persist: true },
  }).data;
