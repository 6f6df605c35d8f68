import { useSyncExternalStore } from 'react';
import { isOnline, subscribeOnline } from '../../utils/connectivity';

export { recheckConnection } from '../../utils/connectivity';

export const useOnline = () => useSyncExternalStore(subscribeOnline, isOnline);
