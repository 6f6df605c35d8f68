import ChatMessage from '../../Models/ChatMessage.js';
import { withId } from '../../Models/defineModel.js';
import Request from '../../Models/Request.js';
import { afterCursor, toPage } from '../../utils/paging.js';
import { threadViews } from '../Requests/threadViews.js';
import { messageView } from './appendMessage.js';

const MAX_UNREAD = 99;

const fromMessages = (as, pipeline, variables) => ({
  $lookup: {
    from: ChatMessage.collection.name,
    localField: '_id',
    foreignField: 'requestId',
    let: variables,
    pipeline,
    as,
  },
});

/**
 * A person's threads, each with its last message and unread count. Both are read from the
 * messages, so that sending one needs no second write and the two can never disagree.
 */
const threadsOf = (userId) => [
  { $match: { participants: userId } },
  fromMessages('last', [{ $sort: { seq: -1 } }, { $limit: 1 }], {}),
  fromMessages(
    'unseen',
    [
      { $match: { $expr: { $gt: ['$seq', '$$read'] } } },
      { $sort: { seq: -1 } },
      { $limit: MAX_UNREAD },
      { $match: { senderId: { $ne: userId } } },
      { $project: { _id: 1 } },
    ],
    { read: { $cond: [{ $eq: ['$askerId', userId] }, '$readSeq.asker', '$readSeq.sharer'] } },
  ),
  { $set: { activeAt: { $first: '$last.sentAt' }, unread: { $size: '$unseen' } } },
];

/** Threads by latest activity, with the unread count of them all. */
export async function listThreads(context, actor, { cursor, limit }) {
  const [{ page, totals }] = await Request.aggregate([
    ...threadsOf(actor.id),
    {
      $facet: {
        page: [
          { $match: afterCursor(cursor, 'activeAt', -1) },
          { $sort: { activeAt: -1, _id: -1 } },
          { $limit: limit + 1 },
        ],
        totals: [{ $group: { _id: null, unread: { $sum: '$unread' } } }],
      },
    },
  ]);
  const { items, nextCursor } = toPage(page.map(withId), 'activeAt', limit);
  const views = await threadViews(context, actor.id, items);
  return {
    items: items.map(({ last, unread }, index) => ({
      ...views[index],
      lastMessage: messageView(last[0]),
      unread,
    })),
    nextCursor,
    unread: totals[0]?.unread ?? 0,
  };
}
