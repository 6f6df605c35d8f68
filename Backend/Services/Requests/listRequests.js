import Request from '../../Models/Request.js';
import { findPage } from '../../utils/database/paging.js';
import { threadViews } from './threadViews.js';

// Naming every status lets one index serve the list, with a status or without.
const ANY_STATUS = { $in: Request.schema.path('status').enumValues };

/** Newest first; open ones oldest first, since those expire soonest, and with their `total`. */
export async function listRequests(context, actor, { role, status, cursor, limit }) {
  const filter = {
    participants: actor.id,
    status: status ?? ANY_STATUS,
    ...(role && { [`${role}Id`]: actor.id }),
    ...(status === 'open' && { expiresAt: { $gt: context.clock.now() } }),
  };
  const page = await findPage(Request, filter, { order: status ? 1 : -1, cursor, limit });
  const items = await threadViews(context, actor.id, page.items);
  if (!status) return { ...page, items };
  const total = cursor || page.nextCursor ? await Request.countDocuments(filter) : items.length;
  return { ...page, items, total };
}
