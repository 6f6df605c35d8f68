import Report from '../../Models/Report.js';
import User from '../../Models/User.js';
import { lastingId, lastingIdsOf } from '../Accounts/identity.js';

const partiesTo = ({ reporterId, targetUserId }) => [reporterId, targetUserId];

/** Gives a function that says, of each of these reports, whether some operator may act on it. */
export async function operatorTest(reports) {
  const operators = await User.find({ roles: 'operator', suspended: false }, 'firstId');
  const lastingIds = await lastingIdsOf(reports.flatMap(partiesTo));
  return (report) =>
    operators.some((one) => partiesTo(report).every((id) => lastingIds.get(id) !== lastingId(one)));
}

/** Open reports, and suspensions in force, that are by or about every operator. Oldest first. */
export async function findUnattendedReports() {
  const waiting = { status: { $in: ['open', 'suspended'] } };
  const reports = await Report.find(waiting, 'reporterId targetUserId');
  const hasOperator = await operatorTest(reports);
  const ids = reports.filter((report) => !hasOperator(report)).map(({ id }) => id);
  return Report.find({ _id: { $in: ids } }).sort('createdAt _id');
}
