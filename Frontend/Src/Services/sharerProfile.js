import { api } from '../apiClient';

/** The person's own sharer profile, or null before they have one. */
export const fetchProfile = (signal) =>
  api.get('/profile', { signal }).catch((error) => {
    if (error.code === 'not_found') return null;
    throw error;
  });

export const putProfile = (profile) => api.put('/profile', profile);

export const changeProfile = (changes) => api.patch('/profile', changes);

export const setProfilePaused = (paused) => changeProfile({ active: !paused });

export const fetchEarnings = (cursor, signal) =>
  api.get('/payouts', { params: { cursor }, signal });
