import { wantsNotice } from '#shared/notices.js';
import Notice from '../../Models/Notice.js';
import User from '../../Models/User.js';
import { afterCommit } from '../../utils/transactions.js';

export const noticeView = ({ id, kind, data, seen, createdAt }, about) => ({
  id,
  kind,
  data: about ? { ...data, nickname: about.nickname } : data,
  seen,
  createdAt,
});

/**
 * Stores a notice, so that someone who is away finds it on return, and pushes it, unless their
 * settings silence its kind. `aboutId` is the person whose nickname it shows.
 */
export async function notify(context, userId, { kind, data, aboutId }) {
  const people = await User.mapByIds([userId, aboutId], 'nickname notifications deleted');
  const reader = people.get(userId);
  if (reader.deleted || !wantsNotice(reader.notifications, kind)) return;
  const notice = await Notice.add({ userId, kind, data, aboutId, createdAt: context.clock.now() });
  await afterCommit(() => context.push.send(userId, noticeView(notice, people.get(aboutId))));
}
