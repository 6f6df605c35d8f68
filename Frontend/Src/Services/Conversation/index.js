import { onStoredElsewhere } from '../../../utils/device/host';
import { perAccount } from '../../../utils/state/perAccount';
import { serverNow } from '../../../utils/network/serverTime';
import { api } from '../../apiClient';
import { connectionOf } from '../Connection';
import { onceConnected } from '../Connection/onceConnected';
import { createDrafts } from '../Outbox/drafts';
import { OUTBOX_PREFIX } from '../Outbox/queueMirror';
import { session } from '../session';
import { cacheAhead } from './cacheAhead';
import { createChat } from './createChat';
import { startReadMarks } from './readMarks';

const readPage = (requestId, params) => api.get(`/requests/${requestId}/messages`, { params });

export const chatOf = perAccount((account) => {
  const { userId, storage } = account;
  const chat = createChat({
    userId,
    storage,
    connection: connectionOf(account),
    readPage,
    now: serverNow,
  });
  return { ...chat, draftOf: createDrafts(storage) };
});

/** The server answers no list until the account has a nickname. */
function cacheOnceNamed(account, chat) {
  let stop;
  const look = ({ user }) => {
    if (user?.nickname) stop ??= cacheAhead(account, chat);
  };
  look(session.getSnapshot());
  const stopLooking = session.subscribe(look);
  return () => {
    stopLooking();
    stop?.();
  };
}

export function startChat(account) {
  const chat = chatOf(account);
  const stops = [
    chat.start(),
    startReadMarks(account),
    onceConnected(connectionOf(account), () => cacheOnceNamed(account, chat)),
    onStoredElsewhere(({ key }) => key.includes(OUTBOX_PREFIX) && chat.outbox.flush()),
  ];
  return () => stops.forEach((stop) => stop());
}
