import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../utils/files/saveFile';
import {
  bookingsQuery,
  cancelBooking,
  fetchBooking,
  fetchCalendarFile,
} from '../Services/bookings';
import { queryKeys } from '../Services/queryKeys';
import { useArrangingAction } from './useArrangingAction';
import { useListedRecord } from './useListedRecord';

/** when: upcoming or past. */
export const useBookings = (when) => useInfiniteQuery(bookingsQuery(when));

export const useBooking = (id) =>
  useListedRecord({
    id,
    queryKey: queryKeys.booking(id),
    listKey: queryKeys.bookings(),
    queryFn: ({ signal }) => fetchBooking(id, signal),
  });

export const useCancelBooking = (id) => useArrangingAction(() => cancelBooking(id));

export function useAddToCalendar(id) {
  const { i18n } = useTranslation();
  return useMutation({
    async mutationFn() {
      const text = await fetchCalendarFile(id, i18n.language);
      await saveFile({ name: 'school-advice-call.ics', mimeType: 'text/calendar', text });
    },
  });
}
