import { availableSlots, isFree } from './slots.js';
import { DAY, HOUR, japanDayStart, schoolYear } from './time.js';

// docs/matching.md explains the figures. A point is a hundredth of a star.
const POINTS_PER_STAR = 100;
const IMAGINED_REVIEWS = { count: 5, stars: 4 };
const IMAGINED_REQUESTS = { answered: 3, expired: 1 };
export const POINTS = { cramSchool: 10, freeSoon: 6, examByYearsAgo: [4, 2], answering: 20 };
const SOON = 48 * HOUR;

const NO_REVIEWS = { count: 0, stars: 0 };
const NEVER = Number.MAX_SAFE_INTEGER;

/** A number that is fixed for one listing on one day in Japan, and unrelated to the next day's. */
function turnOn(now, id) {
  let hash = Math.ceil(japanDayStart(now) / DAY);
  for (let at = 0; at < id.length; at += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return Math.imul(hash, 0x5bd1e995) >> 2;
}

function firstFreeSlot({ availability, busy }, now) {
  if (availability.length === 0) return null;
  for (const slotAt of availableSlots(availability, now)) if (isFree(slotAt, busy)) return slotAt;
  return null;
}

/** A listing (one sharer at one school), with all that depends on the time worked out. */
export function candidateAt(listing, now) {
  const nextFreeAt = firstFreeSlot(listing, now);
  return {
    listing,
    id: listing.child.id,
    nextFreeAt,
    freeSoon: nextFreeAt !== null && nextFreeAt - now <= SOON,
    yearsSinceExam: Math.max(0, schoolYear(now) - listing.child.entryYear),
    turn: turnOn(now, listing.child.id),
  };
}

/** The smoothed average. The reviews in `again` count a second time. */
function smoothedStars({ ratingAvg, ratingCount }, again = NO_REVIEWS) {
  const stars = IMAGINED_REVIEWS.count * IMAGINED_REVIEWS.stars + ratingAvg * ratingCount;
  return (stars + again.stars) / (IMAGINED_REVIEWS.count + ratingCount + again.count);
}

function ratingPoints(listing, topics) {
  const points = (again) => Math.round(POINTS_PER_STAR * smoothedStars(listing, again));
  if (topics.length === 0) return points();
  let sum = 0;
  for (const topic of topics) sum += points(listing.topicRatings[topic]);
  return Math.round(sum / topics.length);
}

function answeringPoints({ answeredCount, expiredCount }) {
  const answered = answeredCount + IMAGINED_REQUESTS.answered;
  const expired = expiredCount + IMAGINED_REQUESTS.expired;
  return Math.round((POINTS.answering * answered) / (answered + expired));
}

export const sharesCramSchool = (listing, { cramKey }) =>
  Boolean(cramKey) && listing.cramKey === cramKey;

/** How well a candidate suits a search, in whole points, so that near-equals tie and take turns. */
export function matchScore({ listing, freeSoon, yearsSinceExam }, search) {
  return (
    ratingPoints(listing, search.topics) +
    answeringPoints(listing) +
    (sharesCramSchool(listing, search) ? POINTS.cramSchool : 0) +
    (freeSoon ? POINTS.freeSoon : 0) +
    (POINTS.examByYearsAgo[yearsSinceExam] ?? 0)
  );
}

/**
 * The most that a candidate can score without the cram school's points. Several topics give the
 * mean of their ratings, so no choice beats the best single one.
 */
export function scoreCeiling(candidate) {
  const choices = [[], ...Object.keys(candidate.listing.topicRatings).map((topic) => [topic])];
  return Math.max(...choices.map((topics) => matchScore(candidate, { topics })));
}

export const matchedTopics = (tags, topics) => topics.filter((topic) => tags.includes(topic));

/** What each order puts before the score. More is better. */
const LEADS = {
  recommended: (_candidate, matched) => matched,
  rating: ({ listing }) => smoothedStars(listing),
  soonest: ({ nextFreeAt }) => -(nextFreeAt ?? NEVER),
  calls: ({ listing }) => listing.callCount,
};

export const ORDERS = Object.keys(LEADS);

/** The place of a candidate who covers `matched` of the search's topics and has `score`. */
export const rankWith = (candidate, search, matched, score) => ({
  coversAll: matched === search.topics.length,
  lead: LEADS[search.order](candidate, matched),
  score,
  turn: candidate.turn,
  id: candidate.id,
});

/** With topics chosen, someone who covers none of them is no result. */
export const isMatch = (matched, { topics }) => matched > 0 || topics.length === 0;

/** A candidate's place in a search `{ topics, cramKey, order }`, or null if they are no result. */
export function rankOf(candidate, search) {
  const matched = matchedTopics(candidate.listing.tags, search.topics).length;
  if (!isMatch(matched, search)) return null;
  return rankWith(candidate, search, matched, matchScore(candidate, search));
}

/** Negative when `one` comes first. No two listings are equal. */
export const compareRanks = (one, other) =>
  other.coversAll - one.coversAll ||
  other.lead - one.lead ||
  other.score - one.score ||
  other.turn - one.turn ||
  (one.id > other.id) - (one.id < other.id);
