import { Refusal } from '#shared/errors.js';
import Payout from '../../Models/Payout.js';
import { atomically } from '../../utils/database/transactions.js';
import { forgetSettledAddresses } from '../Accounts/addresses.js';
import { recordOperatorAction } from '../Operator/recordOperatorAction.js';

/**
 * Marks exactly these payouts, so that a call completed after the list was shown stays unpaid.
 * One that is already paid keeps its date, and is named in the answer.
 */
export const markPaid = (context, actor, { ids }) =>
  atomically(async () => {
    const payouts = await Payout.find({ _id: { $in: ids } });
    if (payouts.length < ids.length) throw new Refusal('not_found');
    if (payouts.some(({ sharerId }) => sharerId === actor.id)) throw new Refusal('own_record');

    const idsOf = (wanted) => payouts.filter(({ status }) => status === wanted).map(({ id }) => id);
    const marked = idsOf('unpaid');
    const paid = { status: 'paid', paidAt: context.clock.now() };
    await Payout.updateMany({ _id: { $in: marked } }, paid);
    await forgetSettledAddresses([...new Set(payouts.map(({ sharerId }) => sharerId))]);
    await recordOperatorAction(context, actor, 'payout_paid', marked);
    return { marked, alreadyPaid: idsOf('paid') };
  });
