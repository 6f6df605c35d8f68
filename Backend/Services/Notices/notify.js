import { wantsNotice } from '#shared/notices.js';
import Notice from '../../Models/Notice.js';
import User from '../../Models/User.js';
import { afterCommit } from '../../utils/database/transactions.js';
import { personSeenBy } from '../Accounts/sight.js';

export const noticeView = ({ id, kind, data, seen, createdAt }, about) => ({
  id,
  kind,
  data: about ? { ...data, nickname: about.nickname } : data,
  seen,
  createdAt,
});

/**
 * Stores a notice for each person, so that someone who is away finds it on return, and pushes it,
 * unless their settings silence its kind. `aboutId` is the person whose nickname it shows.
 */
export async function notifyAll(context, userIds, { kind, data, aboutId, evenIfSilenced }) {
  const people = await User.mapByIds(userIds, 'notifications deleted');
  const wants = (reader) => evenIfSilenced || wantsNotice(reader.notifications, kind);
  const createdAt = context.clock.now();
  const notices = await Notice.insertMany(
    userIds
      .map((userId) => people.get(userId))
      .filter((reader) => !reader.deleted && wants(reader))
      .map((reader) => ({ userId: reader.id, kind, data, aboutId, createdAt })),
  );
  for (const notice of notices) {
    const view = noticeView(notice, aboutId && (await personSeenBy(notice.userId, aboutId)));
    await afterCommit(() => context.push.send(notice.userId, view));
  }
}

export const notify = (context, userId, notice) => notifyAll(context, [userId], notice);
