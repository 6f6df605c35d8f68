import { lastSearchOf } from './lastSearch';
import { verificationListQuery } from './operatorDesk';
import { openRequestsQuery } from './requests';
import { session } from './session';

const LOADERS = {
  asker: (account) => lastSearchOf(account),
  sharer: ({ queryClient }) => queryClient.prefetchInfiniteQuery(openRequestsQuery('sharer')),
  operator: ({ queryClient }) =>
    queryClient.prefetchInfiniteQuery(verificationListQuery('pending')),
};

/** Asks for what the role's first tab shows, so that it arrives while the navigator is drawn. */
export const loadFirstTab = (account) => void LOADERS[session.getSnapshot().role](account);
