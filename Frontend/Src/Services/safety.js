import { api } from '../apiClient';

export const fetchBlocks = (cursor, signal) => api.get('/blocks', { params: { cursor }, signal });

export const fetchBlock = (personId, signal) => api.get(`/blocks/${personId}`, { signal });

export const setBlocked = (personId, blocked) =>
  blocked ? api.put(`/blocks/${personId}`) : api.delete(`/blocks/${personId}`);

export const sendReport = (report) => api.post('/reports', report);

export const fetchOwnReports = (cursor, signal) =>
  api.get('/reports', { params: { cursor }, signal });

export const fetchReports = (status, cursor, signal) =>
  api.get('/operator/reports', { params: { status, cursor }, signal });

/** action: one of REPORT_ACTIONS. */
export const resolveReport = (id, action, shown) =>
  api.post(`/operator/reports/${id}/${action}`, shown);
