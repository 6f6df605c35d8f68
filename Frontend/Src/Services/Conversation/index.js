import { onStoredElsewhere } from '../../../utils/device/host';
import { perAccount } from '../../../utils/state/perAccount';
import { serverNow } from '../../../utils/network/serverTime';
import { api } from '../../apiClient';
import { connectionOf } from '../Connection';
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

export function startChat(account) {
  const chat = chatOf(account);
  let stopCaching = null;
  // The server answers no list until the account has a nickname.
  const cacheOnceNamed = ({ user }) => {
    if (user?.nickname) stopCaching ??= cacheAhead(account, chat);
  };
  cacheOnceNamed(session.getSnapshot());
  const stops = [
    chat.start(),
    startReadMarks(account),
    session.subscribe(cacheOnceNamed),
    onStoredElsewhere(({ key }) => key.includes(OUTBOX_PREFIX) && chat.outbox.flush()),
    () => stopCaching?.(),
  ];
  return () => stops.forEach((stop) => stop());
}
