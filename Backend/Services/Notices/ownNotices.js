import { EVENTS } from '#shared/events.js';
import Notice from '../../Models/Notice.js';
import { findPage } from '../../utils/database/paging.js';
import { sightOf } from '../Accounts/sight.js';
import { noticeView } from './notify.js';

/** Newest first. `seen: false` leaves those that are still new. */
export async function listNotices(actor, { seen, ...paging }) {
  const filter = { userId: actor.id, ...(seen !== undefined && { seen }) };
  const page = await findPage(Notice, filter, paging);
  const sight = await sightOf(
    actor.id,
    page.items.map(({ aboutId }) => aboutId),
  );
  const items = page.items.map((notice) => noticeView(notice, sight.person(notice.aboutId)));
  return { ...page, items };
}

/** The person's other devices are told, so that their badges clear. */
export async function markSeen(context, actor, { ids }) {
  await Notice.updateMany({ _id: { $in: ids }, userId: actor.id }, { seen: true });
  context.realtime.toPeople([actor.id], EVENTS.noticeSeen, { ids });
}
