import Report from '../../Models/Report.js';
import Review from '../../Models/Review.js';
import { accountIdsOf } from '../Accounts/identity.js';
import { reviewView } from '../Reviews/listReviews.js';

const SHOWN = 5;

/**
 * For the operator: the ratings of, and reports about, a person's deleted accounts. Null if they have
 * had no other. It lists the lowest ratings, since those are what a new account would shed.
 */
export async function earlierHistory(userId) {
  const earlierIds = (await accountIdsOf(userId)).filter((id) => id !== userId);
  if (earlierIds.length === 0) return null;
  const rated = { sharerId: { $in: earlierIds } };
  const [ratings] = await Review.aggregate()
    .match(rated)
    .group({ _id: null, ratingAvg: { $avg: '$stars' }, ratingCount: { $sum: 1 } })
    .project({ _id: 0 });
  const reviews = await Review.find(rated).sort('stars -createdAt').limit(SHOWN);
  const accusing = { targetUserId: { $in: earlierIds }, reason: { $ne: '' } };
  const reports = await Report.find(accusing, 'reason status createdAt')
    .sort('-createdAt')
    .limit(SHOWN);
  return {
    accountCount: earlierIds.length,
    ratingAvg: null,
    ratingCount: 0,
    ...ratings,
    reviews: reviews.map((review) => reviewView(review)),
    reportCount: await Report.countDocuments(accusing),
    reports: reports.map(({ _id, ...report }) => report),
  };
}
