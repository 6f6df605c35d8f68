import { linkOf } from '../Services/Connection';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** 'offline', 'reconnecting' or 'connected'. */
export const useConnection = () => useStore(linkOf(useSession().account).status).status;
