// What the operator weighs before paying or approving. It follows a person across their accounts.
import Payout from '../../Models/Payout.js';
import Report from '../../Models/Report.js';
import User from '../../Models/User.js';
import { everyAccountOf, lastingId, lastingIdOf } from '../Accounts/identity.js';

const RECENT_CALLS = 50;

export const peopleIn = (payouts) =>
  payouts.flatMap(({ sharerId, askerId }) => [sharerId, askerId]);

/** `talksOf(payout)`: its pair's calls in every month and account, whichever of them asked. */
export async function countTalks(payouts) {
  const lastingIds = await everyAccountOf(peopleIn(payouts));
  const pairOf = ({ sharerId, askerId }) =>
    String([lastingIds.get(sharerId), lastingIds.get(askerId)].sort());
  const people = { $in: [...lastingIds.keys()] };
  const counts = await Payout.aggregate()
    .match({ sharerId: people, askerId: people })
    .group({ _id: { sharerId: '$sharerId', askerId: '$askerId' }, calls: { $sum: 1 } });
  const talks = new Map();
  for (const { _id, calls } of counts) {
    talks.set(pairOf(_id), (talks.get(pairOf(_id)) ?? 0) + calls);
  }
  return (payout) => talks.get(pairOf(payout));
}

/** `standingOf(sharerId)`: `{ own, suspended, openReports }`. Nobody learns of reports about themselves. */
export async function readStandings(actor, sharerIds) {
  const [sharers, accounts, actorId] = [
    await User.mapByIds(sharerIds, 'firstId suspended'),
    await everyAccountOf(sharerIds),
    await lastingIdOf(actor.id),
  ];
  const accusing = { targetUserId: { $in: [...accounts.keys()] }, status: 'open' };
  const reports = await Report.find(accusing, 'targetUserId');
  const accused = reports.map(({ targetUserId }) => accounts.get(targetUserId));
  return (sharerId) => {
    const sharer = sharers.get(sharerId);
    const own = lastingId(sharer) === actorId;
    const openReports = own ? 0 : accused.filter((id) => id === lastingId(sharer)).length;
    return { own, suspended: sharer.suspended, openReports };
  };
}

/** One sharer's flags, with the pairs of their latest calls in any account. */
export async function readFlags(actor, sharerId) {
  const accountIds = [...(await everyAccountOf([sharerId])).keys()];
  const recent = await Payout.find({ sharerId: { $in: accountIds } }, 'sharerId askerId')
    .sort('-callAt')
    .limit(RECENT_CALLS);
  const { suspended, openReports } = (await readStandings(actor, [sharerId]))(sharerId);
  const pairCalls = Math.max(0, ...recent.map(await countTalks(recent)));
  return { suspended, openReports, pairCalls };
}
