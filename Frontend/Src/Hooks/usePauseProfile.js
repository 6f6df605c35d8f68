import { useMutation } from '@tanstack/react-query';
import { setProfilePaused } from '../Services/sharerProfile';
import { useProfileSaved } from './useSharerProfile';

/** A mutation: `mutate(true)` pauses the profile, and `mutate(false)` resumes it. */
export const usePauseProfile = () =>
  useMutation({ mutationFn: setProfilePaused, onSuccess: useProfileSaved() });
