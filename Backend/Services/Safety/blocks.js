import { Refusal } from '#shared/errors.js';
import { MAX_BLOCKS } from '#shared/limits.js';
import Block, { isInherited } from '../../Models/Block.js';
import Request from '../../Models/Request.js';
import { findPage } from '../../utils/database/paging.js';
import { announce } from '../../utils/database/invalidations.js';
import { atomically } from '../../utils/database/transactions.js';
import { accountIdsOf, lastingIdOf } from '../Accounts/identity.js';
import { lockWithActor } from '../Accounts/people.js';
import { lastSeenOf, sightOf } from '../Accounts/sight.js';
import { severThreads } from '../Requests/severThreads.js';
import { knownPerson } from './knownPerson.js';
import { storeReport } from './storeReport.js';

const blockOf = async (actor, personId) => ({
  blockerId: await lastingIdOf(actor.id),
  blockedId: await lastingIdOf(personId),
});

/**
 * Addresses are not verified, so a later account on one may be a stranger's. It is told nothing of
 * whom an earlier account blocked, and lifts that block by the block's own id.
 */
const inheritedView = ({ id }) => ({ id, nickname: null, deleted: false, inherited: true });

export async function listBlocks(actor, query) {
  const page = await findPage(Block, { blockerId: await lastingIdOf(actor.id) }, query);
  const idIn = ({ chosenId, blockedId }) => chosenId ?? blockedId;
  const sight = await sightOf(actor.id, page.items.map(idIn));
  const view = (one) => ({
    ...(isInherited(one) ? inheritedView(one) : sight.person(idIn(one))),
    blockedAt: one.createdAt,
  });
  return { ...page, items: page.items.map(view) };
}

/** Only the actor's own block shows. Nothing tells a person that they are blocked. */
export async function readBlock(actor, personId) {
  const person = await knownPerson(actor, personId);
  return { ...person, blocked: Boolean(await Block.exists(await blockOf(actor, personId))) };
}

/** In the last hour only a report can resolve a booking, so a block is no way round the operator. */
async function severAndReport(context, reporterId, targetUserId) {
  for (const { id: bookingId } of await severThreads(context, reporterId, targetUserId)) {
    await storeReport(context, { reporterId, targetUserId, bookingId, lateBlock: true });
  }
}

/** Someone who has deleted their account can be blocked too, since they may come back. */
export const block = (context, actor, personId) =>
  atomically(async () => {
    if ((await readBlock(actor, personId)).blocked) return;
    const theirIds = await accountIdsOf(personId);
    // A request, a confirmation or a deletion that races the block then runs before or after it.
    await lockWithActor(actor, ...theirIds);
    const pair = await blockOf(actor, personId);
    if ((await Block.countDocuments({ blockerId: pair.blockerId })) >= MAX_BLOCKS) {
      throw new Refusal('too_many_records', { limit: MAX_BLOCKS });
    }
    const asked = { askerId: { $in: theirIds }, sharerId: actor.id };
    await Block.add({
      ...pair,
      ...(personId !== pair.blockedId && { chosenId: personId }),
      lastSeen: await lastSeenOf(actor.id, await Request.distinct('childId', asked)),
      createdAt: context.clock.now(),
    });
    for (const theirId of theirIds) await severAndReport(context, actor.id, theirId);
    await announce('block', { userIds: [actor.id, ...theirIds] });
  });

/** What the block closed stays closed. */
export const unblock = (actor, listedId) =>
  atomically(async () => {
    const { blockerId, blockedId } = await blockOf(actor, listedId);
    const lifted = await Block.findOneAndDelete({
      blockerId,
      $or: [{ blockedId }, { _id: listedId }],
    });
    if (!lifted) return;
    await announce('block', { userIds: [actor.id, ...(await accountIdsOf(lifted.blockedId))] });
  });

/** For account deletion. The blocks stay, without what they kept of the person. */
export const forgetBlocker = async (userId) =>
  Block.updateMany({ blockerId: await lastingIdOf(userId) }, { $unset: { lastSeen: 1 } });
