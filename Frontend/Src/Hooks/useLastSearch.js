import { lastSearchOf } from '../Services/lastSearch';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** `[{ schoolIds, topics, cramSchool, order, question, restored }, change(patch)]`. */
export function useLastSearch() {
  const store = lastSearchOf(useSession().account);
  return [useStore(store), store.set];
}
