import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../utils/files/saveFile';
import {
  bookingsQuery,
  cancelBooking,
  fetchBooking,
  fetchCalendarFile,
} from '../Services/bookings';
import { useAction } from './useAction';
import { useRecord } from './useRecord';

/** when: upcoming or past. */
export const useBookings = (when) => useInfiniteQuery(bookingsQuery(when));

export const useBooking = (id) => useRecord('booking', id, fetchBooking);

/** `run(startAt)`, with the time that the person was shown. */
export const useCancelBooking = (id) =>
  useAction(
    async (startAt, { records }) => records.keep('booking', await cancelBooking(id, startAt)),
    {
      refreshes: 'arranging',
      isDone: (_startAt, { records }) => records.get('booking', id)?.status === 'cancelled',
    },
  );

export function useAddToCalendar(id) {
  const { i18n } = useTranslation();
  return useAction(async () => {
    const text = await fetchCalendarFile(id, i18n.language);
    await saveFile({ name: 'school-advice-call.ics', mimeType: 'text/calendar', text });
  });
}
