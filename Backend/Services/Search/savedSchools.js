import { Refusal } from '#shared/errors.js';
import { MAX_SAVED_SCHOOLS } from '#shared/limits.js';
import SavedSchool from '../../Models/SavedSchool.js';
import { atomically } from '../../utils/database/transactions.js';
import { lockWithActor } from '../Accounts/people.js';
import { rankingTime } from './catalogue.js';
import { countResults } from './topRanked.js';

/** Newest first, each with how many sharers the actor would find there. */
export async function listSavedSchools(context, actor) {
  const { catalogue } = context;
  const now = context.clock.now();
  const saved = await SavedSchool.find({ userId: actor.id }, 'schoolId').sort({ _id: -1 });
  const hiddenPeople = await context.hiddenFrom(actor.id);
  return catalogue.consult(rankingTime(now), now, (edition) => {
    const hidden = catalogue.listingsOfAll(hiddenPeople);
    const countAt = (schoolId) =>
      countResults(edition, { schoolIds: [schoolId], topics: [] }, hidden).total;
    const items = saved.map(({ schoolId }) => ({ schoolId, sharerCount: countAt(schoolId) }));
    return { items, nextCursor: null };
  });
}

export const saveSchool = (context, { id: userId }, schoolId) =>
  atomically(async () => {
    await lockWithActor({ id: userId });
    const saved = await SavedSchool.find({ userId }, 'schoolId');
    if (saved.some((one) => one.schoolId === schoolId)) return;
    if (saved.length >= MAX_SAVED_SCHOOLS) {
      throw new Refusal('too_many_records', { limit: MAX_SAVED_SCHOOLS });
    }
    await SavedSchool.add({ userId, schoolId, createdAt: context.clock.now() });
  });

export async function unsaveSchool(actor, schoolId) {
  await SavedSchool.deleteOne({ userId: actor.id, schoolId });
}
