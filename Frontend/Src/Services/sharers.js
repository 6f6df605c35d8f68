import { api } from '../apiClient';

const listed = (list) => list.join(',') || undefined;

export const fetchSharers = ({ schoolIds, topics, cramSchool, order }, cursor, signal) =>
  api.get('/sharers', {
    signal,
    params: {
      schoolIds: listed(schoolIds),
      topics: listed(topics),
      cramSchool: cramSchool || undefined,
      order,
      cursor,
    },
  });

const sharerPath = (sharerId) => `/sharers/${encodeURIComponent(sharerId)}`;

export const fetchSharer = (sharerId, childId, signal) =>
  api.get(sharerPath(sharerId), { signal, params: { childId } });

export const fetchReviews = (sharerId, params, signal) =>
  api.get(`${sharerPath(sharerId)}/reviews`, { signal, params });

export const postReview = (bookingId, review) => api.post(`/bookings/${bookingId}/review`, review);

export const fetchSavedSchools = () => api.get('/saved-schools');

export const setSchoolSaved = (schoolId, saved) =>
  api[saved ? 'put' : 'delete'](`/saved-schools/${schoolId}`);
