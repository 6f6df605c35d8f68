import { Refusal } from '#shared/errors.js';
import Block, { NOT_INHERITED } from '../../Models/Block.js';
import Request from '../../Models/Request.js';
import SharerProfile from '../../Models/SharerProfile.js';
import { lastingIdOf } from '../Accounts/identity.js';
import { personSeenBy } from '../Accounts/sight.js';

async function isOnBlockList(actor, personId) {
  const blockerId = await lastingIdOf(actor.id);
  const $or = [{ blockedId: personId }, { chosenId: personId }];
  return Block.exists({ blockerId, ...NOT_INHERITED, $or });
}

/**
 * Someone whom the actor can have come across: a sharer, the other side of a request, or a person
 * on their block list. Anyone else does not exist, or guessing ids would give away askers' nicknames.
 */
export async function knownPerson(actor, personId) {
  const known =
    personId !== actor.id &&
    ((await SharerProfile.exists({ _id: personId })) ||
      (await Request.exists({ participants: { $all: [actor.id, personId] } })) ||
      (await isOnBlockList(actor, personId)));
  if (!known) throw new Refusal('not_found');
  return personSeenBy(actor.id, personId);
}
