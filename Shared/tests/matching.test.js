import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  candidateAt,
  compareRanks,
  matchScore,
  ORDERS,
  rankOf,
  scoreCeiling,
} from '../matching.js';
import { reasonsFor } from '../matchingReasons.js';
import { DAY, HOUR, toMs } from '../time.js';
import { TOPICS } from '../topics.js';

const NOW = toMs('2027-02-01T10:00:00+09:00');
const TONIGHT = [{ weekday: 1, start: '20:00', end: '22:00' }];
const PLAIN = { topics: [], order: 'recommended' };

const reviewsOf = (count, stars, topics = []) => Array(count).fill({ stars, topics });

function candidate({ reviews = [], entryYear = 2024, id = 'a', now = NOW, ...rest } = {}) {
  const sum = (some) => some.reduce((total, { stars }) => total + stars, 0);
  const topicRatings = {};
  for (const topic of reviews.flatMap(({ topics }) => topics)) {
    const about = reviews.filter(({ topics }) => topics.includes(topic));
    topicRatings[topic] = { count: about.length, stars: sum(about) };
  }
  const ratings = { ratingCount: reviews.length, ratingAvg: sum(reviews) / (reviews.length || 1) };
  const blank = { tags: TOPICS, availability: [], busy: [], answeredCount: 0, expiredCount: 0 };
  const child = { id, entryYear };
  return candidateAt({ ...blank, ...ratings, topicRatings, callCount: 0, child, ...rest }, now);
}

const anyTopics = fc.subarray(TOPICS);
const anyCram = fc.constantFrom('', 'sapix', 'nichinoken');
const anyReview = fc.record({ stars: fc.integer({ min: 1, max: 5 }), topics: anyTopics });
const anySharer = fc.record({
  reviews: fc.array(anyReview, { maxLength: 30, size: 'max' }),
  tags: anyTopics,
  cramKey: anyCram,
  entryYear: fc.integer({ min: 2024, max: 2026 }),
  availability: fc.constantFrom([], TONIGHT, [{ weekday: 6, start: '09:00', end: '10:00' }]),
  answeredCount: fc.nat(30),
  expiredCount: fc.nat(3),
});
const anySearch = fc.record({
  topics: fc.subarray(TOPICS, { maxLength: 4 }),
  cramKey: anyCram,
  order: fc.constantFrom(...ORDERS),
});
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 400 });

function assertNoLower(better, before, search) {
  const [now, then] = [better, before].map((sharer) => rankOf(candidate(sharer), search));
  if (then) assert.ok(now && compareRanks(now, then) <= 0);
}

test('a better review never lowers a rank', () =>
  holds(anySharer, anyReview, anySearch, (sharer, review, search) => {
    const withStars = (stars) => ({
      ...sharer,
      reviews: [...sharer.reviews, { ...review, stars }],
    });
    assertNoLower(withStars(Math.min(5, review.stars + 1)), withStars(review.stars), search);
    assertNoLower(withStars(5), sharer, search);
  }));

test('one more topic, or one more answered request, never lowers a rank', () =>
  holds(anySharer, fc.constantFrom(...TOPICS), anySearch, (sharer, topic, search) => {
    assertNoLower({ ...sharer, tags: [...sharer.tags, topic] }, sharer, search);
    assertNoLower({ ...sharer, answeredCount: sharer.answeredCount + 1 }, sharer, search);
  }));

test('covering every topic outranks any partial match, in every order', () =>
  holds(anySharer, anySharer, anySearch, (one, other, search) => {
    fc.pre(search.topics.length > 1);
    const full = rankOf(candidate({ ...one, tags: search.topics }), search);
    const partial = rankOf(candidate({ ...other, tags: search.topics.slice(1) }), search);
    assert.ok(compareRanks(full, partial) < 0);
  }));

test('no choice of topics scores above the ceiling', () =>
  holds(anySharer, anyTopics, (sharer, topics) => {
    assert.ok(matchScore(candidate(sharer), { topics }) <= scoreCeiling(candidate(sharer)));
  }));

test('forty reviews at 4.8 outrank a single 5, whatever the smaller factors', () =>
  holds(anySharer, anySharer, anySearch, (one, other, search) => {
    const seasoned = candidate({ ...one, reviews: [...reviewsOf(32, 5), ...reviewsOf(8, 4)] });
    const lucky = candidate({ ...other, reviews: reviewsOf(1, 5, TOPICS) });
    assert.ok(matchScore(seasoned, search) > matchScore(lucky, search));
  }));

test('a newcomer outranks anyone who averages two stars', () =>
  holds(anySharer, fc.integer({ min: 1, max: 40 }), anySearch, (sharer, count, search) => {
    const poor = candidate({ ...sharer, reviews: reviewsOf(count, 2) });
    assert.ok(matchScore(candidate(), search) > matchScore(poor, search));
  }));

test('the worked example in docs/matching.md', () => {
  const search = { topics: ['interview', 'costs'], cramKey: 'sapix' };
  const reviews = [...reviewsOf(6, 5, ['interview']), ...reviewsOf(4, 4, ['clubs'])];
  const seasoned = { reviews, cramKey: 'sapix', entryYear: 2025, availability: TONIGHT };
  assert.equal(matchScore(candidate({ ...seasoned, answeredCount: 12 }), search), 486);
  assert.equal(matchScore(candidate({ entryYear: 2026 }), search), 419);
});

test('equals keep their order through a day, and take turns at the top over many', () => {
  const leader = (now) =>
    ['a', 'b', 'c', 'd']
      .map((id) => rankOf(candidate({ id: id.padStart(24, '0'), now }), PLAIN))
      .sort(compareRanks)[0].id;
  const days = Array.from({ length: 200 }, (_, day) => NOW + day * DAY);
  const wins = new Map();
  for (const now of days) {
    assert.equal(leader(now - 9 * HOUR), leader(now + 13 * HOUR));
    wins.set(leader(now), (wins.get(leader(now)) ?? 0) + 1);
  }
  assert.equal([...wins.values()].filter((count) => count >= 30).length, 4);
});

test('a card has one or two reasons, and each is true', () =>
  holds(anySharer, anySearch, (sharer, search) => {
    const praised = ({ count, average }, reviews) =>
      count === reviews.length &&
      average >= 4.5 &&
      average === reviews.reduce((sum, { stars }) => sum + stars, 0) / count;
    const about = (topic) => sharer.reviews.filter(({ topics }) => topics.includes(topic));
    const isTrue = {
      topics: ({ count, of }) =>
        of === search.topics.length &&
        count === search.topics.filter((topic) => sharer.tags.includes(topic)).length,
      same_cram_school: () => search.cramKey !== '' && search.cramKey === sharer.cramKey,
      topic_rating: (one) => search.topics.includes(one.topic) && praised(one, about(one.topic)),
      well_rated: (one) => praised(one, sharer.reviews),
      free_soon: ({ at }) => at === NOW + (sharer.availability === TONIGHT ? 10 : 119) * HOUR,
      answers: ({ percent }) =>
        percent * (sharer.answeredCount + sharer.expiredCount) <= 100 * sharer.answeredCount,
      exam: ({ year }) => year === sharer.entryYear,
    };
    const reasons = reasonsFor(candidate(sharer), search);
    assert.ok([1, 2].includes(reasons.length));
    for (const reason of reasons) assert.ok(isTrue[reason.kind](reason), JSON.stringify(reason));
  }));
