import { logFailure } from '../../../utils/state/deviceLog';
import { perAccount } from '../../../utils/state/perAccount';
import { coalesced } from '../../../utils/state/turns';
import { connectionOf } from '../Connection';
import { markThreadRead } from '../requests';

const PREFIX = 'read:';

/** How far each thread has been read. A mark stays on the device until the server has it. */
export const readMarksOf = perAccount(({ storage, records, getToken }) => {
  const show = (id, readSeq) => {
    if (!(records.get('thread', id)?.readSeq > readSeq)) records.keep('thread', { id, readSeq });
  };

  async function send(key) {
    const id = key.slice(PREFIX.length);
    const seq = await storage.read(key);
    if (!seq || !getToken()) return;
    await markThreadRead(id, seq).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });
    // A list that was fetched meanwhile does not have the mark yet.
    show(id, seq);
    if ((await storage.read(key)) === seq) await storage.removeItem(key);
  }

  const sendAll = coalesced(async () => {
    for (const key of await storage.keys(PREFIX)) await send(key);
  });
  const flush = () => sendAll().catch(logFailure('chat', 'read mark'));

  return {
    flush,
    mark(id, seq) {
      show(id, seq);
      storage.write(PREFIX + id, seq).then(flush, logFailure('chat', 'keep read mark'));
    },
  };
});

export const startReadMarks = (account) =>
  connectionOf(account).onConnected(readMarksOf(account).flush);
