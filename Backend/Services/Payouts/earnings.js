import Payout from '../../Models/Payout.js';
import { findPage } from '../../utils/database/paging.js';
import { sightOf } from '../Accounts/sight.js';

/** `personOf` gives the asker as the reader sees them. */
export const payoutViews = (payouts, personOf) =>
  payouts.map(({ askerId, _id, ...payout }) => ({
    closeReason: null,
    ...payout,
    asker: personOf(askerId),
  }));

/** What a group of payouts adds up to. A closed one counts as a call, and for no money. */
export const TOTALS = {
  calls: { $sum: 1 },
  total: { $sum: { $cond: [{ $eq: ['$status', 'closed'] }, 0, '$amount'] } },
  unpaid: { $sum: { $cond: [{ $eq: ['$status', 'unpaid'] }, '$amount', 0] } },
};

const monthlyTotals = (sharerId) =>
  Payout.aggregate()
    .match({ sharerId })
    .group({ _id: '$month', ...TOTALS })
    .sort({ _id: -1 })
    .project({ _id: 0, month: '$_id', calls: 1, total: 1, unpaid: 1 });

/** A page of the sharer's payouts, latest call first. The totals cover every page. */
export async function listEarnings(actor, query) {
  const page = await findPage(Payout, { sharerId: actor.id }, { ...query, key: 'callAt' });
  const months = await monthlyTotals(actor.id);
  const unpaidTotal = months.reduce((sum, { unpaid }) => sum + unpaid, 0);
  const sight = await sightOf(
    actor.id,
    page.items.map(({ askerId }) => askerId),
  );
  return { ...page, items: payoutViews(page.items, sight.person), months, unpaidTotal };
}
