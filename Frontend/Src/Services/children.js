import { MAX_CHILDREN } from '@advice/shared/limits.js';
import { MINUTE } from '@advice/shared/time.js';
import { api } from '../apiClient';

// A few megabytes on a train take longer than the 15 seconds that other calls get.
const UPLOAD_TIMEOUT = 2 * MINUTE;

export const fetchChildren = async (signal) =>
  (await api.get('/children', { params: { limit: MAX_CHILDREN }, signal })).items;

/** `part` is the image as this platform's FormData takes it. */
function upload(path, details, part) {
  const form = new FormData();
  form.append('details', JSON.stringify(details));
  form.append('proof', part);
  return api.post(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT,
  });
}

export const createChild = (details, part) => upload('/children/with-proof', details, part);

/** One request, so that the details and a new proof are stored together or not at all. */
export const changeChild = (childId, changes, part) =>
  part
    ? upload(`/children/${childId}/proof`, changes, part)
    : api.patch(`/children/${childId}`, changes);

export const deleteChild = (childId) => api.delete(`/children/${childId}`);
