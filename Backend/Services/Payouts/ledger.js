import Payout from '../../Models/Payout.js';
import { peopleByIds } from '../Accounts/people.js';
import { payoutViews, TOTALS } from './earnings.js';

// Naming both statuses lets one index serve the list, with a status or without.
const ANY_STATUS = { $in: ['unpaid', 'paid'] };

/** The months that have payouts, latest first. */
export async function listPayoutMonths() {
  const unpaid = await Payout.distinct('month', { status: 'unpaid' });
  const paid = await Payout.distinct('month', { status: 'paid' });
  const months = [...new Set([...unpaid, ...paid])].sort().reverse();
  return { items: months.map((month) => ({ month, hasUnpaid: unpaid.includes(month) })) };
}

export async function payoutTotals({ month }) {
  // One group with no key, which MongoDB adds up several times faster than a group by month.
  const [totals] = await Payout.aggregate()
    .match({ status: ANY_STATUS, month })
    .group({ _id: null, ...TOTALS })
    .project({ _id: 0 });
  return { month, calls: 0, total: 0, unpaid: 0, ...totals };
}

/** `talksOf(sharerId, askerId)`: the pair's calls in every month, whichever of them asked. */
async function countTalks(payouts) {
  const people = { $in: payouts.flatMap(({ sharerId, askerId }) => [sharerId, askerId]) };
  const counts = await Payout.aggregate()
    .match({ sharerId: people, askerId: people })
    .group({ _id: { $concat: ['$sharerId', '$askerId'] }, calls: { $sum: 1 } });
  const calls = new Map(counts.map((pair) => [pair._id, pair.calls]));
  return (one, other) => (calls.get(one + other) ?? 0) + (calls.get(other + one) ?? 0);
}

async function groupBySharer(sharerIds, payouts) {
  const sharers = await peopleByIds(sharerIds);
  const talksOf = await countTalks(payouts);
  const groups = new Map(
    sharerIds.map((id) => [id, { id, sharer: sharers.get(id), total: 0, payouts: [] }]),
  );
  for (const payout of await payoutViews(payouts)) {
    const group = groups.get(payout.sharerId);
    group.total += payout.amount;
    group.payouts.push({ ...payout, pairCalls: talksOf(payout.sharerId, payout.asker.id) });
  }
  return [...groups.values()];
}

/** A month's payouts by sharer. A page has about `limit` payouts, and never splits a sharer's. */
export async function listPayouts({ month, status = ANY_STATUS, cursor = '', limit }) {
  const after = (sharerId) => ({ status, month, sharerId: { $gt: sharerId } });
  const first = await Payout.find(after(cursor), 'sharerId').sort('sharerId').limit(limit);
  const sharerIds = [...new Set(first.map(({ sharerId }) => sharerId))];
  const payouts = await Payout.find({ status, month, sharerId: { $in: sharerIds } });
  if (payouts.length === 0) return { items: [], nextCursor: null };

  payouts.sort((one, other) => one.callAt - other.callAt);
  const last = sharerIds.at(-1);
  return {
    items: await groupBySharer(sharerIds, payouts),
    nextCursor: (await Payout.exists(after(last))) ? last : null,
  };
}
