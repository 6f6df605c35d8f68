import { chatOf } from '../Services/Conversation';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** Every unsent message, in order: `{ requestId, clientId, kind, body, slotAt, state, error }`. */
export const useOutboxItems = () => useStore(chatOf(useSession().account).outbox.store).items;
