import { api } from '../apiClient';
import { pagedQuery } from './pagedQuery';
import { queryKeys } from './queryKeys';

export const threadsQuery = () =>
  pagedQuery({
    queryKey: queryKeys.threads(),
    fetchPage: (cursor, signal) => api.get('/threads', { params: { cursor }, signal }),
    meta: { persist: true },
  });

export const fetchRequests = (filter, cursor, signal) =>
  api.get('/requests', { params: { ...filter, cursor }, signal });

export const fetchRequest = (id, signal) => api.get(`/requests/${id}`, { signal });

export const sendRequest = (request) => api.post('/requests', request);

/** action: accept (`{ slotAt? }`), decline (`{ reason? }`) or withdraw. */
export const answerRequest = (id, action, body = {}) => api.post(`/requests/${id}/${action}`, body);

/** action: confirm, decline or withdraw. */
export const answerProposal = ({ requestId, id }, action) =>
  api.post(`/requests/${requestId}/proposals/${id}/${action}`);

export const markThreadRead = (id, seq) => api.post(`/requests/${id}/read`, { seq });
