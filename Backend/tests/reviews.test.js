import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REVIEW_WINDOW } from '#shared/limits.js';
import { weighRepeatReviews } from '../Migrations/format2/weighRepeatReviews.js';
import SharerProfile from '../Models/SharerProfile.js';
import { forgetAsker } from '../Services/Search/forgetAsker.js';
import { announce } from '../utils/database/invalidations.js';
import { allCards } from './support/searching.js';
import {
  bookedCall,
  completedCall,
  createPerson,
  createSharer,
  refused,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
const reader = await createPerson(server);

const rate = ({ asker, booking }, review, by = asker) =>
  by.post(`/bookings/${booking.id}/review`, review);

test('retries and simultaneous reviews leave the average, spread and search right', async () => {
  const sharer = await createSharer(server, { schoolId: 'tokyo-azabu' });
  const calls = [];
  for (const stars of [5, 4, 5])
    calls.push({ ...(await completedCall(server, { sharer })), stars });
  await Promise.all([...calls, ...calls].map((one) => succeeds(rate(one, { stars: one.stars }))));
  await refused(rate(calls[0], { stars: 1 }), 409, 'review_closed');

  const detail = await succeeds(reader.get(`/sharers/${sharer.id}`));
  assert.deepEqual(
    [detail.ratingAvg, detail.ratingCount, detail.callCount, detail.starCounts],
    [14 / 3, 3, 3, [0, 0, 0, 1, 2]],
  );
  const [card] = await allCards(reader, { schoolIds: sharer.schoolId, topics: 'interview' });
  const praise = { kind: 'topic_rating', topic: 'interview', count: 3, average: 14 / 3 };
  assert.deepEqual(card.reasons[0], praise);
});

test('only the asker of a completed call rates it, with a valid review', async () => {
  await refused(rate(await bookedCall(server), { stars: 5 }), 409, 'review_closed');
  const call = await completedCall(server);
  await refused(rate(call, { stars: 5 }, call.sharer), 409, 'review_closed');
  await refused(rate(call, { stars: 5 }, reader), 404, 'not_found');
  for (const [review, fields] of [
    [{}, { stars: 'required' }],
    [{ stars: 6 }, { stars: 'invalid' }],
    [{ stars: 4.5 }, { stars: 'invalid' }],
    [{ stars: 5, comment: 'あ'.repeat(301) }, { comment: 'too_long' }],
    [{ stars: 5, comment: 'Call 090-0000-0000' }, { comment: 'contact_phone' }],
  ]) {
    assert.deepEqual(await refused(rate(call, review), 400, 'invalid_input'), { fields });
  }
  await succeeds(rate(call, { stars: 5, comment: '😀'.repeat(300) }));
  assert.equal((await succeeds(call.asker.get(`/bookings/${call.booking.id}`))).reviewed, true);
});

test('reviews are paged newest first, dated by month, and outlive their author', async () => {
  const sharer = await createSharer(server);
  const calls = [];
  for (const stars of [3, 4, 5]) {
    calls.push(await completedCall(server, { sharer }));
    await succeeds(rate(calls.at(-1), { stars, comment: 'Helpful' }));
  }
  await succeeds(calls[0].asker.put('/saved-schools/tokyo-kaisei'));
  await forgetAsker(calls[0].asker.id);
  assert.deepEqual((await succeeds(calls[0].asker.get('/saved-schools'))).items, []);

  const path = `/sharers/${sharer.id}/reviews?limit=2`;
  const first = await succeeds(reader.get(path));
  assert.deepEqual(
    first.items.map(({ stars, nickname }) => `${stars} ${nickname}`),
    ['5 Test asker', '4 Test asker'],
  );
  const oldest = { number: 1, stars: 3, comment: 'Helpful', topics: ['interview'] };
  assert.deepEqual(await succeeds(reader.get(`${path}&cursor=${first.nextCursor}`)), {
    items: [{ ...oldest, month: '2027-02', nickname: null }],
    nextCursor: null,
  });
});

test('a call can be rated for 14 days, and a retry is still recognised after them', async () => {
  const [inTime, late] = [await completedCall(server), await completedCall(server)];
  server.clock.advance(REVIEW_WINDOW);
  await succeeds(rate(inTime, { stars: 4 }));
  server.clock.advance(1);
  await refused(rate(late, { stars: 4 }), 409, 'review_closed');
  await succeeds(rate(inTime, { stars: 4 }));
});

test("one asker's reviews weigh as one, after their deletion too, and from format 1", async () => {
  const schoolId = 'tokyo-musashi';
  const [flattered, liked] = [
    await createSharer(server, { schoolId }),
    await createSharer(server, { schoolId }),
  ];
  const fan = await createPerson(server);
  for (const stars of [5, 4, 5])
    await succeeds(rate(await completedCall(server, { asker: fan, sharer: flattered }), { stars }));
  await succeeds(rate(await completedCall(server, { sharer: liked }), { stars: 5 }));
  await succeeds(fan.delete('/me'));
  const ranked = async () =>
    (await allCards(reader, { schoolIds: schoolId, topics: 'interview', order: 'rating' })).map(
      ({ id, ratingCount }) => [id, ratingCount],
    );
  const expected = [
    [liked.id, 1],
    [flattered.id, 3],
  ];
  assert.deepEqual(await ranked(), expected);

  await SharerProfile.updateMany({}, { $unset: { repeatRatings: 1 } });
  await announce('reset');
  assert.deepEqual(await ranked(), expected.toReversed());
  for (let run = 0; run < 2; run += 1) await weighRepeatReviews(SharerProfile.db.db);
  await announce('reset');
  assert.deepEqual(await ranked(), expected);
});
