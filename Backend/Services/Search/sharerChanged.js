import Child from '../../Models/Child.js';
import SavedSchool from '../../Models/SavedSchool.js';
import SharerProfile from '../../Models/SharerProfile.js';
import User from '../../Models/User.js';
import { announce } from '../../utils/signals.js';
import { atomically } from '../../utils/transactions.js';
import { notifyAll } from '../Notices/notify.js';
import { readHiddenPeople } from './hiddenPeople.js';
import { listedChildren } from './listings.js';

/** Tells those who saved the school, and have not been told of this sharer before. */
async function tellOfArrival(context, sharerId, schoolId) {
  const hidden = [...(await readHiddenPeople(sharerId))];
  const untold = { schoolId, userId: { $nin: hidden }, toldOf: { $ne: sharerId } };
  const userIds = await SavedSchool.distinct('userId', untold);
  if (userIds.length === 0) return;
  await SavedSchool.updateMany(untold, { $push: { toldOf: sharerId } });
  await notifyAll(context, userIds, { kind: 'sharer_joined', data: { schoolId } });
}

/** Call it, in the same transaction, after any change to what search knows of a sharer. */
export const sharerChanged = (context, sharerId) =>
  atomically(async () => {
    await announce('sharer', { sharerId });
    // A write, so that an approval and an unpausing at one moment cannot each miss the other.
    const profile = await SharerProfile.change({ _id: sharerId }, { $inc: { lock: 1 } });
    if (!profile) return;
    const user = await User.findById(sharerId, 'deleted suspended');
    const children = await Child.find({ sharerId });
    const schoolIds = listedChildren({ user, profile, children }).map((child) => child.schoolId);
    const before = profile.listedSchoolIds ?? [];
    if (String(schoolIds) === String(before)) return;

    await SharerProfile.updateOne({ _id: sharerId }, { listedSchoolIds: schoolIds });
    for (const schoolId of schoolIds.filter((id) => !before.includes(id))) {
      await tellOfArrival(context, sharerId, schoolId);
    }
  });
