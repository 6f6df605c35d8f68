import Arrival from '../../Models/Arrival.js';
import SavedSchool from '../../Models/SavedSchool.js';
import SharerProfile from '../../Models/SharerProfile.js';
import { notifyAll } from '../Notices/notify.js';
import { readHiddenPeople } from './hiddenPeople.js';

// Thousands save a popular school. An approval waits for the first few, and the sweep does the rest.
const TOLD_AT_ONCE = 20;
const TOLD_A_SWEEP = 250;

/** Goes through the next `count` who saved the school. Gives the last one, if more may follow. */
async function notifyNextBatch(context, { sharerId, schoolId, reachedId = '' }, count) {
  const hidden = await readHiddenPeople(sharerId);
  const untold = { schoolId, userId: { $gt: reachedId }, toldOf: { $ne: sharerId } };
  const saved = await SavedSchool.find(untold, 'userId').sort('userId').limit(count);
  const userIds = saved.map(({ userId }) => userId).filter((userId) => !hidden.has(userId));
  if (userIds.length > 0) {
    const told = { schoolId, userId: { $in: userIds } };
    await SavedSchool.updateMany(told, { $push: { toldOf: sharerId } });
    await notifyAll(context, userIds, { kind: 'sharer_joined', data: { schoolId } });
  }
  return saved[count - 1]?.userId;
}

/** Tells those who saved the school, and have not been told of this sharer before. */
export async function tellOfArrival(context, sharerId, schoolId) {
  const reachedId = await notifyNextBatch(context, { sharerId, schoolId }, TOLD_AT_ONCE);
  if (reachedId) {
    await Arrival.add({ sharerId, schoolId, reachedId, createdAt: context.clock.now() });
  }
}

/** The deadline job for arrivals. One ends early if its sharer is no longer listed there. */
export const arrivalNews = {
  model: Arrival,
  perSweep: 2,
  due: (now) => ({ createdAt: { $lte: now } }),
  async act(context, arrival) {
    const listed = { _id: arrival.sharerId, listedSchoolIds: arrival.schoolId };
    const reachedId =
      (await SharerProfile.exists(listed)) &&
      (await notifyNextBatch(context, arrival, TOLD_A_SWEEP));
    if (reachedId) await Arrival.updateOne({ _id: arrival.id }, { reachedId });
    else await Arrival.deleteOne({ _id: arrival.id });
  },
};
