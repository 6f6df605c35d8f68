import { Refusal } from '#shared/errors.js';
import Request from '../../Models/Request.js';
import SharerProfile from '../../Models/SharerProfile.js';
import User from '../../Models/User.js';
import { personView } from '../Accounts/people.js';

/**
 * Someone whom the actor can have come across: a sharer, or the other side of a request. Anyone
 * else does not exist, or guessing ids would give away the nicknames of askers.
 */
export async function knownPerson(actor, personId) {
  const known =
    personId !== actor.id &&
    ((await SharerProfile.exists({ _id: personId })) ||
      (await Request.exists({ participants: { $all: [actor.id, personId] } })));
  if (!known) throw new Refusal('not_found');
  return personView(await User.findById(personId, 'nickname deleted'));
}
