import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';
import { fetchSharer } from '../Services/sharers';

/**
 * A query for `{ id, nickname, intro, tags, pricePer30, ratingAvg, ratingCount, callCount,
 * starCounts, child: { id, schoolId, grade, entryYear, cramSchool, verified }, freeTimes, listed,
 * requestId }`. `requestId` names a thread that is already under way with this sharer.
 */
export const useSharer = (sharerId, childId) =>
  useQuery({
    queryKey: [...queryKeys.sharer(sharerId), childId ?? null],
    queryFn: ({ signal }) => fetchSharer(sharerId, childId, signal),
    staleTime: 0,
  });
