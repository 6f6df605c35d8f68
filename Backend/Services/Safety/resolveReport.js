import { shownTimeProblem } from '#shared/bookingLifecycle.js';
import { Refusal, refuseIf } from '#shared/errors.js';
import { reportActionProblem } from '#shared/reportLifecycle.js';
import Booking from '../../Models/Booking.js';
import Report from '../../Models/Report.js';
import User from '../../Models/User.js';
import { atomically } from '../../utils/database/transactions.js';
import { lockPeople } from '../Accounts/people.js';
import { changeAccount, NO_SESSIONS } from '../Accounts/sessions.js';
import { transitionBooking } from '../Bookings/transitionBooking.js';
import { recordOperatorAction } from '../Operator/recordOperatorAction.js';
import { severThreads } from '../Requests/severThreads.js';
import { sharerChanged } from '../Listing/sharerChanged.js';
import { reportViews } from './reportViews.js';

const EFFECTS = {
  dismiss() {},
  async suspend(context, { id, targetUserId }) {
    await changeAccount(targetUserId, { suspended: true, ...NO_SESSIONS });
    await severThreads(context, targetUserId);
    await sharerChanged(context, targetUserId);
    await Report.updateOne({ _id: id }, { status: 'suspended' });
  },
  async restore(context, { targetUserId }) {
    await changeAccount(targetUserId, { suspended: false });
    await sharerChanged(context, targetUserId);
    await Report.updateMany({ targetUserId, status: 'suspended' }, { status: 'resolved' });
  },
  annul: (context, { booking }) => transitionBooking(context, booking, 'annul'),
  award: (context, { booking }) => transitionBooking(context, booking, 'award'),
};

/** Takes one of REPORT_ACTIONS, which also takes an open report off the queue. */
export async function resolveReport(context, actor, reportId, action, { startAt } = {}) {
  await atomically(async () => {
    const stored = await Report.findById(reportId);
    if (!stored) throw new Refusal('not_found');
    await lockPeople([stored.reporterId, stored.targetUserId]);
    const report = {
      ...stored,
      target: await User.findById(stored.targetUserId, 'suspended deleted'),
      booking: stored.bookingId && (await Booking.findById(stored.bookingId)),
    };
    refuseIf(reportActionProblem(report, action, actor.id, context.clock.now()));
    refuseIf(shownTimeProblem(report.booking, startAt));
    await EFFECTS[action](context, report);
    await Report.updateOne({ _id: reportId, status: 'open' }, { status: 'resolved' });
    await recordOperatorAction(context, actor, `report_${action}`, [reportId]);
  });
  return (await reportViews([await Report.findById(reportId)]))[0];
}
