import { schoolYear, clockTimeOf } from '#shared/time.js';
import { SCHOOLS } from '#shared/schools.js';
import { TOPICS } from '#shared/topics.js';
import Child from '../../Models/Child.js';
import { newId } from '../../Models/defineModel.js';
import SharerProfile from '../../Models/SharerProfile.js';
import User from '../../Models/User.js';

export const CRAM_SCHOOLS = [
  'SAPIX',
  'サピックス',
  '日能研',
  '四谷大塚',
  '早稲田アカデミー',
  '浜学園',
  '',
];

/** Repeatable made-up sharers and searches. A few schools draw most of both. */
export function createSampler(seed, schools = SCHOOLS) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const below = (limit) => Math.floor(random() * limit);
  const pick = (list) => list[below(list.length)];
  const some = (list, chance) => list.filter(() => random() < chance);
  const schoolId = () => schools[Math.floor((schools.length + 1) ** random()) - 1].id;

  function ratings(tags) {
    const ratingCount = random() < 0.4 ? 0 : Math.floor(60 ** random());
    const quality = 5 - 2.5 * random() ** 2;
    const topicRatings = {};
    let sum = 0;
    for (let review = 0; review < ratingCount; review += 1) {
      const stars = Math.min(5, Math.round(quality + 2 * random() - 1));
      const topic = (topicRatings[pick(tags)] ??= { count: 0, stars: 0 });
      topic.count += 1;
      topic.stars += stars;
      sum += stars;
    }
    return { ratingCount, ratingAvg: sum / Math.max(1, ratingCount), topicRatings };
  }

  function profile() {
    const tags = [...new Set([pick(TOPICS), ...some(TOPICS, 0.35)])];
    const rated = ratings(tags);
    const availability = some([0, 1, 2, 3, 4, 5, 6], 0.4).map((weekday) => {
      const start = 30 * (18 + below(26));
      return { weekday, start: clockTimeOf(start), end: clockTimeOf(start + 120) };
    });
    const callCount = rated.ratingCount + below(3);
    const requests = { answeredCount: callCount + below(3), expiredCount: below(2) * below(6) };
    return { tags, pricePer30: 500 * below(21), availability, callCount, ...rated, ...requests };
  }

  /** The three records of one sharer, as they are stored. */
  function sharer(now) {
    const _id = newId();
    const grade = 1 + below(3);
    const createdAt = new Date(now);
    return {
      user: { _id, nickname: `見本の保護者${below(1000)}`, roles: ['sharer'], createdAt },
      profile: { _id, intro: '受験と学校生活についてお話しします。', active: true, ...profile() },
      child: {
        _id: newId(),
        sharerId: _id,
        schoolId: schoolId(),
        grade,
        gradeYear: schoolYear(now),
        entryYear: schoolYear(now) - grade + 1,
        cramSchool: pick(CRAM_SCHOOLS),
        verification: random() < 0.95 ? 'approved' : 'pending',
        archived: false,
        createdAt,
      },
    };
  }
  return { random, below, pick, some, schoolId, profile, sharer };
}

/** Stores sampled sharers in bulk. A running server hears nothing of it. */
export function storeSharers(sharers, database = User.db) {
  const store = (model, part) =>
    database.collection(model.collection.name).insertMany(sharers.map((sharer) => sharer[part]));
  return Promise.all([store(User, 'user'), store(SharerProfile, 'profile'), store(Child, 'child')]);
}

/** Every page of a search, as one list of cards. `betweenPages` is given the cards so far. */
export async function allCards(asker, query = {}, betweenPages = () => {}) {
  const cards = [];
  for (let cursor = ''; cursor !== null;) {
    const { status, body } = await asker.get(
      `/sharers?${new URLSearchParams({ ...query, cursor })}`,
    );
    if (status !== 200) throw new Error(`Search answered ${JSON.stringify(body)}`);
    cards.push(...body.items);
    cursor = body.nextCursor;
    if (cursor) await betweenPages(cards);
  }
  return cards;
}
