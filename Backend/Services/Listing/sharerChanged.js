import Child from '../../Models/Child.js';
import SharerProfile from '../../Models/SharerProfile.js';
import User from '../../Models/User.js';
import { announce } from '../../utils/database/invalidations.js';
import { atomically } from '../../utils/database/transactions.js';
import { noteDeparture, tellOfArrival } from './arrivals.js';
import { listedChildren } from './eligibility.js';

/** Enough for a change that cannot list or unlist a sharer: to their bookings or their record. */
export const rankingChanged = (sharerId) => announce('sharer', { sharerId });

/** For a request that was opened, answered or closed: its sharer's backlog, and the mark on its asker's cards. */
export const requestChanged = ({ askerId, sharerId }) => announce('request', { askerId, sharerId });

/** Call it, in the same transaction, after a change that may list or unlist a sharer. */
export const sharerChanged = (context, sharerId) =>
  atomically(async () => {
    await rankingChanged(sharerId);
    // A write, so that an approval and an unpausing at one moment cannot each miss the other.
    const profile = await SharerProfile.change({ _id: sharerId }, { $inc: { lock: 1 } });
    if (!profile) return;
    const user = await User.findById(sharerId, 'deleted suspended');
    const children = await Child.find({ sharerId });
    const schoolIds = listedChildren({ user, profile, children }).map((child) => child.schoolId);
    const before = profile.listedSchoolIds ?? [];
    if (String(schoolIds) === String(before)) return;

    const leftSchoolsAt = { ...profile.leftSchoolsAt };
    for (const schoolId of before.filter((id) => !schoolIds.includes(id))) {
      leftSchoolsAt[schoolId] = await noteDeparture(context, { sharerId, schoolId });
    }
    await SharerProfile.updateOne({ _id: sharerId }, { listedSchoolIds: schoolIds, leftSchoolsAt });
    for (const schoolId of schoolIds.filter((id) => !before.includes(id))) {
      await tellOfArrival(context, { sharerId, schoolId, savedAfter: leftSchoolsAt[schoolId] });
    }
  });
