import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../Services/queryKeys';
import { fetchSavedSchools, setSchoolSaved } from '../Services/sharers';

/** A query for `[{ schoolId, sharerCount }]`, newest first. */
export const useSavedSchools = () =>
  useQuery({
    queryKey: queryKeys.savedSchools(),
    queryFn: async () => (await fetchSavedSchools()).items,
    staleTime: 0,
    meta: { persist: true },
  });

export const useSavedSchoolIds = () => useSavedSchools().data?.map((one) => one.schoolId) ?? [];

/** `mutate({ schoolIds, saved })`. It needs a connection, and is pending until the list agrees. */
export function useSetSchoolsSaved() {
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: queryKeys.savedSchools() });
  return useMutation({
    async mutationFn({ schoolIds, saved }) {
      for (const schoolId of schoolIds) await setSchoolSaved(schoolId, saved);
    },
    onSuccess: refresh,
    onError: () => void refresh(),
  });
}
