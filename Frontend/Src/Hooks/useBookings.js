import { cancelBooking, fetchBooking, fetchBookings } from '../Services/bookings';
import { queryKeys } from '../Services/queryKeys';
import { useArrangingAction } from './useArrangingAction';
import { useListedRecord } from './useListedRecord';
import { usePagedQuery } from './usePagedQuery';

/** when: upcoming or past. */
export const useBookings = (when) =>
  usePagedQuery({
    queryKey: queryKeys.bookings(when),
    fetchPage: (cursor, signal) => fetchBookings(when, cursor, signal),
    meta: { persist: true },
  });

export const useBooking = (id) =>
  useListedRecord({
    id,
    queryKey: queryKeys.booking(id),
    listKey: queryKeys.bookings(),
    queryFn: ({ signal }) => fetchBooking(id, signal),
  });

export const useCancelBooking = (id) => useArrangingAction(() => cancelBooking(id));
