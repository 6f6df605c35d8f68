import Notice from '../../Models/Notice.js';
import { findPage } from '../../utils/database/paging.js';
import { peopleByIds } from '../Accounts/people.js';
import { noticeView } from './notify.js';

/** Newest first. `seen: false` leaves those that no device has shown yet. */
export async function listNotices(actor, { seen, ...paging }) {
  const filter = { userId: actor.id, ...(seen !== undefined && { seen }) };
  const page = await findPage(Notice, filter, paging);
  const people = await peopleByIds(page.items.map(({ aboutId }) => aboutId));
  const items = page.items.map((notice) => noticeView(notice, people.get(notice.aboutId)));
  return { ...page, items };
}

export async function markSeen(actor, { ids }) {
  await Notice.updateMany({ _id: { $in: ids }, userId: actor.id }, { seen: true });
}
