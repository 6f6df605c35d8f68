import { HOLDING_STATUSES } from '#shared/bookingLifecycle.js';
import { cramSchoolKey } from '#shared/cramSchools.js';
import { toMs } from '#shared/time.js';
import { LRUCache } from 'lru-cache';
import Booking from '../../Models/Booking.js';
import Child from '../../Models/Child.js';
import SharerProfile from '../../Models/SharerProfile.js';
import User from '../../Models/User.js';
import { listedChildren } from '../Listing/eligibility.js';

// Most sharers name one of a few cram schools, and working out a key takes many patterns.
const cramKeys = new LRUCache({ max: 5000, memoMethod: (text) => cramSchoolKey(text) ?? '' });
export const cramKeyOf = (text) => (text ? cramKeys.memo(text) : '');

/** One sharer at one school: all that a card shows and the score reads. Never the exam class. */
export const toListing = ({ user, profile, child, busy = [] }) => ({
  sharerId: user.id,
  nickname: user.nickname,
  tags: profile.tags,
  pricePer30: profile.pricePer30,
  availability: profile.availability,
  busy,
  ratingAvg: profile.ratingAvg,
  ratingCount: profile.ratingCount,
  topicRatings: profile.topicRatings ?? {},
  callCount: profile.callCount,
  answeredCount: profile.answeredCount,
  expiredCount: profile.expiredCount,
  cramKey: cramKeyOf(child?.cramSchool),
  child: child && {
    id: child.id,
    schoolId: child.schoolId,
    grade: child.grade,
    entryYear: child.entryYear,
    cramSchool: child.cramSchool,
    verified: child.verification === 'approved' && !child.archived,
  },
});

/** A Map from each of these people to their listings, which for most people are none. */
export async function loadListings(ids) {
  const [users, profiles, children, bookings] = await Promise.all([
    User.mapByIds(ids, 'nickname deleted suspended'),
    SharerProfile.mapByIds(ids, '-intro -starCounts -listedSchoolIds'),
    Child.find(
      { sharerId: { $in: ids } },
      'sharerId schoolId grade entryYear cramSchool verification archived',
    ),
    Booking.find(
      { participants: { $in: ids }, status: { $in: HOLDING_STATUSES } },
      'participants startAt',
    ),
  ]);
  const people = new Map(
    ids.map((id) => [
      id,
      { user: users.get(id), profile: profiles.get(id), children: [], busy: [] },
    ]),
  );
  for (const child of children) people.get(child.sharerId).children.push(child);
  for (const { participants, startAt } of bookings) {
    for (const id of participants) people.get(id)?.busy.push(toMs(startAt));
  }
  const listingsOf = (person) =>
    listedChildren(person).map((child) => toListing({ ...person, child }));
  return new Map([...people].map(([id, person]) => [id, listingsOf(person)]));
}
