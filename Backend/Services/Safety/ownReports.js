import Booking from '../../Models/Booking.js';
import Report from '../../Models/Report.js';
import { findPage } from '../../utils/database/paging.js';
import { sightOf } from '../Accounts/sight.js';

export const additionView = ({ reason, createdAt }) => ({ reason, createdAt });

/** Reports as their reporter sees them: dealt with or not, and never what was done to the target. */
export async function ownReportViews(actor, reports) {
  const all = (field) => reports.map((report) => report[field]);
  const sight = await sightOf(actor.id, all('targetUserId'));
  const bookings = await Booking.mapByIds(all('bookingId'), 'startAt');
  return reports.map((report) => ({
    id: report.id,
    reporterId: report.reporterId,
    targetUserId: report.targetUserId,
    bookingId: report.bookingId,
    reason: report.reason,
    additions: report.additions.map(additionView),
    lateBlock: report.lateBlock,
    status: report.status === 'open' ? 'open' : 'resolved',
    settlement: report.settlement,
    createdAt: report.createdAt,
    resolvedAt: report.resolvedAt,
    target: sight.person(report.targetUserId),
    startAt: bookings.get(report.bookingId)?.startAt ?? null,
  }));
}

/** Newest first. */
export async function listOwnReports(actor, query) {
  const page = await findPage(Report, { reporterId: actor.id }, query);
  return { ...page, items: await ownReportViews(actor, page.items) };
}
