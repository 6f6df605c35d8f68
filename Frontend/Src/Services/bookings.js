import { api } from '../apiClient';

export const fetchBookings = (when, cursor, signal) =>
  api.get('/bookings', { params: { when, cursor }, signal });

export const fetchBooking = (id, signal) => api.get(`/bookings/${id}`, { signal });

export const cancelBooking = (id) => api.post(`/bookings/${id}/cancel`);

export const fetchCalendarFile = (id, language) =>
  api.get(`/bookings/${id}/calendar`, { params: { language } });
