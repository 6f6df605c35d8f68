import Payout from '../../Models/Payout.js';
import { everyAccountOf } from '../Accounts/identity.js';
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

const peopleIn = (payouts) => payouts.flatMap(({ sharerId, askerId }) => [sharerId, askerId]);

/** `talksOf(sharerId, askerId)`: the pair's calls in every month and account, whichever of them asked. */
async function countTalks(payouts) {
  const lastingIds = await everyAccountOf(peopleIn(payouts));
  const pairOf = (...ids) => String(ids.map((id) => lastingIds.get(id)).sort());
  const people = { $in: [...lastingIds.keys()] };
  const counts = await Payout.aggregate()
    .match({ sharerId: people, askerId: people })
    .group({ _id: { sharerId: '$sharerId', askerId: '$askerId' }, calls: { $sum: 1 } });
  const talks = new Map();
  for (const { _id, calls } of counts) {
    const pair = pairOf(_id.sharerId, _id.askerId);
    talks.set(pair, (talks.get(pair) ?? 0) + calls);
  }
  return (one, other) => talks.get(pairOf(one, other));
}

async function groupBySharer(sharerIds, payouts) {
  const people = await peopleByIds(peopleIn(payouts));
  const talksOf = await countTalks(payouts);
  const groups = new Map(
    sharerIds.map((id) => [id, { id, sharer: people.get(id), total: 0, payouts: [] }]),
  );
  for (const payout of payoutViews(payouts, (id) => people.get(id))) {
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
