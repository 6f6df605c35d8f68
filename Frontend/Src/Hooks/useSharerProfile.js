import { useQuery, useQueryClient } from '@tanstack/react-query';
import { logFailure } from '../../utils/state/deviceLog';
import { queryKeys } from '../Services/queryKeys';
import { refreshUser } from '../Services/session';
import { fetchProfile, putProfile } from '../Services/sharerProfile';

/** A query whose data is the person's own sharer profile, or null before they have one. */
export const useSharerProfile = () =>
  useQuery({
    queryKey: queryKeys.profile(),
    queryFn: ({ signal }) => fetchProfile(signal),
    meta: { persist: true },
  });

/** Gives a function that shows a saved profile everywhere, the sharer's own card included. */
export function useProfileSaved() {
  const queryClient = useQueryClient();
  return (profile) => {
    queryClient.setQueryData(queryKeys.profile(), profile);
    queryClient.invalidateQueries({ queryKey: queryKeys.sharer() });
  };
}

export function useSaveProfile() {
  const saved = useProfileSaved();
  return async (values) => {
    saved(await putProfile(values));
    // The nickname and roles may have changed. If this fails, they are read on the next return.
    refreshUser().catch(logFailure('session', 'refresh user'));
  };
}
