// A report's quotes and nicknames outlive their author's deletion, until `keptUntil` has passed.
import Report from '../../Models/Report.js';
import User from '../../Models/User.js';
import { lockPeople } from '../Accounts/people.js';

const eraseWordsOf = (userIds, reports) =>
  Report.updateMany(
    reports,
    { 'quotes.$[theirs].body': '', $pull: { nicknames: { userId: { $in: userIds } } } },
    { arrayFilters: [{ 'theirs.senderId': { $in: userIds } }] },
  );

/** For account deletion: erases the person's words from the reports that have had their time. */
export const eraseExpiredEvidence = (userId) =>
  eraseWordsOf([userId], {
    $or: [{ reporterId: userId }, { targetUserId: userId }],
    status: { $ne: 'open' },
    keptUntil: null,
  });

/** The deadline job for resolved reports. It erases the words of whoever has left meanwhile. */
export const evidenceExpiry = {
  model: Report,
  perSweep: 50,
  due: (now) => ({ keptUntil: { $lte: now } }),
  async act(_context, { id, reporterId, targetUserId }) {
    const people = [reporterId, targetUserId];
    // A deletion at this moment then sees the report as expired, or is seen here.
    await lockPeople(people);
    const gone = await User.distinct('_id', { _id: { $in: people }, deleted: true });
    await eraseWordsOf(gone, { _id: id });
    await Report.updateOne({ _id: id }, { $unset: { keptUntil: 1 } });
  },
};
