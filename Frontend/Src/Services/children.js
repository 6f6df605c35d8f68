import { MAX_CHILDREN } from '@advice/shared/limits.js';
import { MINUTE } from '@advice/shared/time.js';
import { api } from '../apiClient';

// A few megabytes on a train take longer than the 15 seconds that other calls get.
const UPLOAD_TIMEOUT = 2 * MINUTE;

export const fetchChildren = async (signal) =>
  (await api.get('/children', { params: { limit: MAX_CHILDREN }, signal })).items;

export const createChild = (details) => api.post('/children', details);

export const changeChild = (childId, changes) => api.patch(`/children/${childId}`, changes);

export const deleteChild = (childId) => api.delete(`/children/${childId}`);

/** `part` is the image as this platform's FormData takes it. */
export function uploadProof(childId, part) {
  const form = new FormData();
  form.append('proof', part);
  return api.post(`/children/${childId}/proof`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT,
  });
}
