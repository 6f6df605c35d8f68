import { api } from '../apiClient';
import { pagedQuery } from './pagedQuery';
import { queryKeys } from './queryKeys';

/** The options of a list of bookings, which the screens and the reminders both watch. */
export const bookingsQuery = (when) =>
  pagedQuery({
    queryKey: queryKeys.bookings(when),
    fetchPage: (cursor, signal) => api.get('/bookings', { params: { when, cursor }, signal }),
    meta: { persist: true },
  });

export const fetchBooking = (id, signal) => api.get(`/bookings/${id}`, { signal });

export const cancelBooking = (id, startAt) => api.post(`/bookings/${id}/cancel`, { startAt });

export const fetchCalendarFile = (id, language) =>
  api.get(`/bookings/${id}/calendar`, { params: { language } });
