import { LRUCache } from 'lru-cache';
import { wantsNotice } from '#shared/notices.js';
import { SECOND } from '#shared/time.js';
import { noticeView } from './notify.js';

const QUIET_AFTER_ALERT = 10 * SECOND;

/**
 * Pushes "a new message" once for a run of them. These notices are not stored: the unread count
 * is what a person who was away comes back to.
 */
export function createMessageAlerts({ accounts, clock, log, push }) {
  const quietUntil = new LRUCache({ max: 20_000 });

  async function send({ id, requestId, sentAt }, sender, readerId) {
    const reader = await accounts.get(readerId);
    if (!wantsNotice(reader.notifications, 'message')) return;
    const notice = { id, kind: 'message', data: { requestId }, seen: false, createdAt: sentAt };
    push.send(readerId, noticeView(notice, sender));
  }

  return (message, sender, readerId) => {
    const run = message.requestId + readerId;
    if (clock.now() < quietUntil.get(run)) return;
    quietUntil.set(run, clock.now() + QUIET_AFTER_ALERT);
    send(message, sender, readerId).catch((error) => log.error(`Push failed: ${error.name}`));
  };
}
