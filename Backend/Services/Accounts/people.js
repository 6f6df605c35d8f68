import { Refusal } from '#shared/errors.js';
import Block from '../../Models/Block.js';
import User from '../../Models/User.js';
import { everyAccountOf, lastingIdOf, lastingIdsOf } from './identity.js';

/** All that one parent is told of another. A deleted person has no nickname. */
export const personView = ({ id, nickname, deleted }) => ({ id, nickname, deleted });

/** A Map from id to `personView`, for an operator. A parent sees others through `sightOf`. */
export async function peopleByIds(ids) {
  const users = await User.mapByIds(ids, 'nickname deleted');
  return new Map([...users].map(([id, user]) => [id, personView(user)]));
}

/**
 * Makes the open transaction the only one at work for these people. A transaction alone does not
 * protect "count, then insert": two of them read the same snapshot and both go ahead. Writing to
 * both people's records makes them conflict, and the loser runs again and sees the winner's work.
 */
export const lockPeople = (ids) => User.updateMany({ _id: { $in: ids } }, { $inc: { lock: 1 } });

/** `lockPeople`, for a change that must not land after the actor's account has been deleted. */
export async function lockWithActor(actor, ...otherIds) {
  await lockPeople([actor.id, ...otherIds]);
  if (await User.exists({ _id: actor.id, deleted: true })) throw new Refusal('unauthenticated');
}

export async function isBlockedEitherWay(one, other) {
  const either = { $in: [...(await lastingIdsOf([one, other])).values()] };
  return Block.exists({ blockerId: either, blockedId: either });
}

/** The Set of a person's id and those of all the accounts that are blocked from them, either way. */
export async function readHiddenPeople(userId) {
  const id = await lastingIdOf(userId);
  const blocks = await Block.find(
    { $or: [{ blockerId: id }, { blockedId: id }] },
    'blockerId blockedId',
  );
  if (blocks.length === 0) return new Set([userId]);
  const people = blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]);
  return new Set((await everyAccountOf(people)).keys());
}
