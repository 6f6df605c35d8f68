import { wordTest } from './introWords.js';
import { SLOT_MAX_AHEAD } from './limits.js';
import { OVERALL } from './matchingRatings.js';
import { bestTimeFor, firstFreeFor } from './matchingTimes.js';
import { DAY, HOUR, MINUTE, schoolYear } from './time.js';

/**
 * All that search asks of a listing is a measure: a whole number that depends on nothing but the
 * listing and the measure's arguments. The server keeps the answers under `key`.
 * @param makeReader Takes the arguments, and gives a function of a listing.
 */
const measure =
  (name, makeReader) =>
  (...args) => ({ key: name + JSON.stringify(args), reader: () => makeReader(...args) });

// docs/matching.md explains the figures. A point is a hundredth of a star.
const POINTS_PER_STAR = 100;
const IMAGINED_REVIEWS = { count: 5, stars: 4 };
const IMAGINED_REQUESTS = { answered: 3, expired: 1 };
const POINTS = {
  usualHours: 100,
  freeSoon: 6,
  noFreeTime: -30,
  answering: 20,
  byWaitingRequests: [0, 0, 0, -10, -20, -30],
  cramSchool: 10,
  examByYearsAgo: [4, 2],
};
export const SOON = 48 * HOUR;

const NO_REVIEWS = { count: 0, stars: 0 };

/** The smoothed average. Reviews about `topic` count a second time. */
function smoothedStars({ ratings }, topic) {
  const [all, again] = [ratings[OVERALL], ratings[topic] ?? NO_REVIEWS];
  const stars = IMAGINED_REVIEWS.count * IMAGINED_REVIEWS.stars + all.stars + again.stars;
  return stars / (IMAGINED_REVIEWS.count + all.count + again.count);
}

export const yearsSinceExam = ({ child }, year) => Math.max(0, year - child.entryYear);

export const sharesCramSchool = ({ cramKeys }, keys) => cramKeys.some((key) => keys.includes(key));

export const covers = measure(
  'covers',
  (topic) =>
    ({ tags }) =>
      Number(tags.includes(topic)),
);

export const mentions = measure('mentions', (word) => {
  const holdsWord = wordTest(word);
  return ({ foldedIntro }) => Number(holdsWord(foldedIntro));
});

export const isFreeIn = measure('isFreeIn', (hours, at) => {
  const firstFree = firstFreeFor(hours, at);
  return (listing) => Number(firstFree(listing) !== null);
});

/** One of `shares` equal parts of the rating's points, for a topic or with null for none. */
export const ratingPoints = measure(
  'ratingPoints',
  (topic, shares) => (listing) =>
    Math.round((POINTS_PER_STAR * smoothedStars(listing, topic)) / shares),
);

export const cramPoints = measure(
  'cramPoints',
  (keys) => (listing) => (sharesCramSchool(listing, keys) ? POINTS.cramSchool : 0),
);

function answeringPoints({ answeredCount, expiredCount, waitingCount }) {
  const answered = answeredCount + IMAGINED_REQUESTS.answered;
  const expired = expiredCount + IMAGINED_REQUESTS.expired;
  const waiting = POINTS.byWaitingRequests[waitingCount] ?? POINTS.byWaitingRequests.at(-1);
  return Math.round((POINTS.answering * answered) / (answered + expired)) + waiting;
}

function freeTimePoints(time, { usualHours }, at) {
  if (!time?.usual) return time ? 0 : POINTS.noFreeTime;
  return (
    (usualHours.length > 0 ? POINTS.usualHours : 0) + (time.at - at <= SOON ? POINTS.freeSoon : 0)
  );
}

/** For answering, for being free, and for a recent exam. */
export const readinessPoints = measure('readinessPoints', (hours, at) => {
  const bestTime = bestTimeFor(hours, at);
  const year = schoolYear(at);
  return (listing) =>
    answeringPoints(listing) +
    freeTimePoints(bestTime(listing), hours, at) +
    (POINTS.examByYearsAgo[yearsSinceExam(listing, year)] ?? 0);
});

export const fineRating = measure(
  'fineRating',
  () => (listing) => Math.round(1e6 * smoothedStars(listing)),
);

export const callCount = measure('callCount', () => (listing) => listing.callCount);

const LONGER_THAN_ANY_WAIT = (2 * SLOT_MAX_AHEAD) / MINUTE;

/** Minutes to wait, negated. A time in the asker's usual hours comes before any time outside them. */
export const soonness = measure('soonness', (asker, at) => {
  const bestTime = bestTimeFor(asker, at);
  return (listing) => {
    const time = bestTime(listing);
    if (!time) return -2 * LONGER_THAN_ANY_WAIT;
    return (at - time.at) / MINUTE - (time.usual ? 0 : LONGER_THAN_ANY_WAIT);
  };
});

/** Fixed for one listing on the day that begins at `dayStart`, and unrelated to the next day's. */
export const turn = measure('turn', (dayStart) => ({ child: { id } }) => {
  let hash = Math.ceil(dayStart / DAY);
  for (let at = 0; at < id.length; at += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return Math.imul(hash, 0x5bd1e995) >> 2;
});
