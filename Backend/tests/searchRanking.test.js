import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cramSchoolKey } from '#shared/cramSchools.js';
import { candidateAt, compareRanks, ORDERS, rankOf } from '#shared/matching.js';
import { SCHOOLS } from '#shared/schools.js';
import { HOUR, MINUTE } from '#shared/time.js';
import { TOPICS } from '#shared/topics.js';
import Child from '../Models/Child.js';
import SharerProfile from '../Models/SharerProfile.js';
import { rankingTime } from '../Services/Search/catalogue.js';
import { sharerChanged } from '../Services/Listing/sharerChanged.js';
import { announce } from '../utils/database/invalidations.js';
import { allCards, CRAM_SCHOOLS, createSampler, storeSharers } from './support/searching.js';
import { createPerson, refused, serverForTests, succeeds } from './support/suite.js';

const server = await serverForTests();
const sample = createSampler(20270201, SCHOOLS.slice(0, 8));
const sharers = Array.from({ length: 1500 }, () => sample.sharer(server.clock.now()));
await storeSharers(sharers);
await announce('reset');
const asker = await createPerson(server);

/** Ranks everyone, from the records as they were made, with no index. */
function rankEveryone({ schoolIds = [], topics = [], cramSchool, order = 'recommended' }) {
  const search = { topics, order, cramKey: cramSchoolKey(cramSchool) };
  return sharers
    .filter(({ profile, child }) => profile.active && child.verification === 'approved')
    .filter(({ child }) => schoolIds.length === 0 || schoolIds.includes(child.schoolId))
    .map(({ profile, child }) => {
      const cramKey = cramSchoolKey(child.cramSchool);
      const listing = { ...profile, cramKey, busy: [], child: { ...child, id: child._id } };
      return rankOf(candidateAt(listing, rankingTime(server.clock.now())), search);
    })
    .filter(Boolean)
    .sort(compareRanks)
    .map(({ id }) => id);
}

const anySearch = () => ({
  schoolIds: [...new Set(Array.from({ length: sample.below(3) }, sample.schoolId))],
  topics: sample.some(TOPICS, sample.random() / 2),
  cramSchool: sample.pick(CRAM_SCHOOLS),
  order: sample.pick(ORDERS),
});

async function change(sharer, profile, child = {}) {
  Object.assign(sharer.profile, profile);
  Object.assign(sharer.child, child);
  await SharerProfile.updateOne({ _id: sharer.user._id }, profile);
  await Child.updateOne({ _id: sharer.child._id }, child);
  await sharerChanged(server.context, sharer.user._id);
}

const childIds = (cards) => cards.map(({ child }) => child.id);

test('a first page is exactly what ranking everyone gives, as sharers and the time change', async () => {
  for (let round = 0; round < 120; round += 1) {
    if (round % 20 === 0) server.clock.advance(7 * HOUR);
    if (round % 3 === 0) {
      const profile = { ...sample.profile(), active: sample.random() < 0.8 };
      await change(sample.pick(sharers), profile, { schoolId: sample.schoolId() });
    }
    const search = anySearch();
    const page = await succeeds(asker.get(`/sharers?${new URLSearchParams(search)}`));
    const expected = rankEveryone(search);
    assert.deepEqual(childIds(page.items), expected.slice(0, 20), JSON.stringify(search));
    assert.equal(page.total, expected.length);
  }
});

for (const order of ORDERS) {
  test(`the pages of the order "${order}" join up to the whole ranking`, async () => {
    const search = { topics: ['interview', 'costs', 'clubs'], cramSchool: 'ｻﾋﾟｯｸｽ', order };
    const cards = await allCards(asker, { ...search, limit: 97 });
    assert.deepEqual(childIds(cards), rankEveryone(search));
  });
}

test('paging neither repeats nor skips when ranks change between pages', async () => {
  const search = { schoolIds: [SCHOOLS[7].id] };
  const expected = rankEveryone(search);
  const byChild = (id) => sharers.find(({ child }) => child._id === id);
  const [first, paused, last] = [expected[0], expected.at(-2), expected.at(-1)];
  const cards = await allCards(asker, search, async ({ length }) => {
    if (length > 20) return;
    await change(byChild(first), { ratingAvg: 1, ratingCount: 90 });
    await change(byChild(last), { ratingAvg: 5, ratingCount: 900 });
    await change(byChild(paused), { active: false });
  });
  assert.deepEqual(
    childIds(cards),
    expected.filter((id) => id !== paused),
  );
  assert.equal(cards.at(-1).ratingCount, 900);
  assert.notEqual(childIds(await allCards(asker, search))[0], first);
});

test('a search can be paged across midnight, and later is told to start again', async () => {
  server.clock.set('2027-02-10T23:20:00+09:00');
  const search = { schoolIds: [SCHOOLS[7].id] };
  const expected = rankEveryone(search);
  const { nextCursor } = await succeeds(asker.get('/sharers'));
  const cards = await allCards(asker, search, () => server.clock.set('2027-02-11T00:00:00+09:00'));
  assert.deepEqual(childIds(cards), expected);

  server.clock.advance(MINUTE);
  await refused(asker.get(`/sharers?cursor=${nextCursor}`), 409, 'search_expired');
});

test('a restarted server loads the same ranking', async () => {
  await server.restart();
  assert.deepEqual(childIds(await allCards(asker, { limit: 200 })), rankEveryone({}));
  assert.deepEqual(server.faults, []);
});
