import { api } from '../apiClient';
import { pagedQuery } from './pagedQuery';
import { queryKeys } from './queryKeys';

export const threadsQuery = () =>
  pagedQuery({
    queryKey: queryKeys.threads(),
    fetchPage: (cursor, signal) => api.get('/threads', { params: { cursor }, signal }),
    meta: { persist: true },
  });

/** The requests awaiting a reply in which the reader has `role`, oldest first. */
export const openRequestsQuery = (role) =>
  pagedQuery({
    queryKey: queryKeys.requests(role),
    fetchPage: (cursor, signal) =>
      api.get('/requests', { params: { role, status: 'open', cursor }, signal }),
    meta: { persist: true },
  });

export const fetchRequest = (id, signal) => api.get(`/requests/${id}`, { signal });

export const sendRequest = (request) => api.post('/requests', request);

/** action: accept (`{ slotAt? }`), decline (`{ reason? }`) or withdraw. */
export const answerRequest = (id, action, body = {}) => api.post(`/requests/${id}/${action}`, body);

/** action: confirm, decline or withdraw. */
export const answerProposal = ({ requestId, id }, action) =>
  api.post(`/requests/${requestId}/proposals/${id}/${action}`);

export const markThreadRead = (id, seq) => api.post(`/requests/${id}/read`, { seq });
