import { Refusal } from '#shared/errors.js';
import { MAX_BLOCKS } from '#shared/limits.js';
import Block from '../../Models/Block.js';
import { findPage } from '../../utils/database/paging.js';
import { announce } from '../../utils/database/invalidations.js';
import { atomically } from '../../utils/database/transactions.js';
import { lockWithActor, peopleByIds } from '../Accounts/people.js';
import { severThreads } from '../Requests/severThreads.js';
import { knownPerson } from './knownPerson.js';

const blockOf = (actor, personId) => ({ blockerId: actor.id, blockedId: personId });

export async function listBlocks(actor, query) {
  const page = await findPage(Block, { blockerId: actor.id }, query);
  const people = await peopleByIds(page.items.map(({ blockedId }) => blockedId));
  const view = ({ blockedId, createdAt }) => ({ ...people.get(blockedId), blockedAt: createdAt });
  return { ...page, items: page.items.map(view) };
}

/** Only the actor's own block shows. Nothing tells a person that they are blocked. */
export async function readBlock(actor, personId) {
  const person = await knownPerson(actor, personId);
  return { ...person, blocked: Boolean(await Block.exists(blockOf(actor, personId))) };
}

export const block = (context, actor, personId) =>
  atomically(async () => {
    const { deleted, blocked } = await readBlock(actor, personId);
    if (deleted) throw new Refusal('not_found');
    if (blocked) return;
    // A request, a confirmation or a deletion that races the block then runs before or after it.
    await lockWithActor(actor, personId);
    if ((await Block.countDocuments({ blockerId: actor.id })) >= MAX_BLOCKS) {
      throw new Refusal('too_many_records', { limit: MAX_BLOCKS });
    }
    await Block.add({ ...blockOf(actor, personId), createdAt: context.clock.now() });
    await severThreads(context, actor.id, personId);
    await announce('block', { userIds: [actor.id, personId] });
  });

/** What the block closed stays closed. */
export const unblock = (actor, personId) =>
  atomically(async () => {
    const { deletedCount } = await Block.deleteOne(blockOf(actor, personId));
    if (deletedCount > 0) await announce('block', { userIds: [actor.id, personId] });
  });

/** For account deletion: removes the person's blocks, and those against them. */
export async function forgetBlocks(userId) {
  await Block.deleteMany({ blockerId: userId });
  await Block.deleteMany({ blockedId: userId });
}
