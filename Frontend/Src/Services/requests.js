import { api } from '../apiClient';

export const fetchThreads = (cursor, signal) => api.get('/threads', { params: { cursor }, signal });

export const fetchRequests = (filter, cursor, signal) =>
  api.get('/requests', { params: { ...filter, cursor }, signal });

export const fetchRequest = (id, signal) => api.get(`/requests/${id}`, { signal });

export const sendRequest = (request) => api.post('/requests', request);

/** action: accept (`{ slotAt? }`), decline (`{ reason? }`) or withdraw. */
export const answerRequest = (id, action, body = {}) => api.post(`/requests/${id}/${action}`, body);

/** action: confirm or withdraw. */
export const answerProposal = ({ requestId, id }, action) =>
  api.post(`/requests/${requestId}/proposals/${id}/${action}`);

export const markThreadRead = (id, seq) => api.post(`/requests/${id}/read`, { seq });

/** In a thread, or with a sharer before there is one. */
export const fetchFreeTimes = ({ requestId, sharerId }, signal) =>
  api.get(`${requestId ? `/requests/${requestId}` : `/sharers/${sharerId}`}/free-times`, {
    signal,
  });
