import Booking from '../../Models/Booking.js';
import OperatorAction from '../../Models/OperatorAction.js';
import Report from '../../Models/Report.js';
import User from '../../Models/User.js';
import { findPage } from '../../utils/database/paging.js';
import { personView } from '../Accounts/people.js';

const BOOKING_FACTS = 'askerId sharerId startAt status price actualSeconds joined cancelledBy';

/** A Map from a person to how many different people have reported them. */
async function reporterCounts(userIds) {
  const rows = await Report.aggregate([
    { $match: { targetUserId: { $in: userIds } } },
    { $group: { _id: '$targetUserId', reporters: { $addToSet: '$reporterId' } } },
    { $project: { count: { $size: '$reporters' } } },
  ]);
  return new Map(rows.map(({ _id, count }) => [_id, count]));
}

/** Reports as an operator sees them: of a thread, only the quotes. */
export async function reportViews(reports) {
  const all = (field) => reports.map((report) => report[field]);
  const actions = await OperatorAction.find({ subjectId: { $in: all('id') } }).sort(
    'createdAt _id',
  );
  const operatorIds = actions.map(({ operatorId }) => operatorId);
  const people = await User.mapByIds(
    [...all('reporterId'), ...all('targetUserId'), ...operatorIds],
    'nickname deleted suspended',
  );
  const bookings = await Booking.mapByIds(all('bookingId'), BOOKING_FACTS);
  const counts = await reporterCounts(all('targetUserId'));

  return reports.map(({ _id, clientId: _clientId, ...report }) => {
    const target = people.get(report.targetUserId);
    const { _id: _bookingId, ...booking } = bookings.get(report.bookingId) ?? {};
    return {
      ...report,
      reporter: personView(people.get(report.reporterId)),
      target: {
        ...personView(target),
        suspended: target.suspended,
        reporterCount: counts.get(target.id),
      },
      booking: report.bookingId && booking,
      history: actions
        .filter(({ subjectId }) => subjectId === report.id)
        .map(({ action, operatorId, createdAt }) => ({
          action: action.replace('report_', ''),
          operator: personView(people.get(operatorId)),
          createdAt,
        })),
    };
  });
}

/** Open reports longest wait first, others newest first. Nobody sees a report about themselves. */
export async function listReports(actor, { status, ...paging }) {
  const filter = { status, targetUserId: { $ne: actor.id } };
  const page = await findPage(Report, filter, { ...paging, order: status === 'open' ? 1 : -1 });
  return { ...page, items: await reportViews(page.items) };
}
