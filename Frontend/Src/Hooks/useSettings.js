import { QueryClient, QueryClientContext, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';
import { queryKeys } from '../Services/queryKeys';
import { changeNotifications, fetchContact } from '../Services/settings';
import { useAction } from './useAction';
import { useMe } from './useSession';

const beforeSignIn = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** How to reach the operator, if they have said. It also works on Sign-in. */
export const useOperatorContact = () =>
  useQuery(
    {
      queryKey: queryKeys.contact(),
      queryFn: ({ signal }) => fetchContact(signal),
      retry: false,
      meta: { persist: true },
    },
    useContext(QueryClientContext) ?? beforeSignIn,
  ).data?.contact;

/** One notification switch. It moves at once, and moves back if the server does not take it. */
export function useNotificationSwitch(name) {
  const saved = useMe().notifications[name] !== false;
  const { run, busy, input, error } = useAction((on) => changeNotifications({ [name]: on }), {
    refreshes: 'settings',
    queue: true,
  });
  return { on: busy ? input : saved, set: (on) => run(on), error };
}
