// What follows an address from a deleted account to a new one, and what deletion keeps meanwhile.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVIDENCE_KEPT } from '#shared/limits.js';
import { DAY, japanMonth } from '#shared/time.js';
import Report from '../Models/Report.js';
import SharerProfile from '../Models/SharerProfile.js';
import User from '../Models/User.js';
import { addressOf, grantOperator } from '../Services/Accounts/operatorCommands.js';
import { childAwaitingVerification } from './support/proofs.js';
import {
  forbidCollectionScans,
  listed,
  reportPerson,
  returnAs,
  said,
  signInAgain,
  signUpAgain,
} from './support/safety.js';
import {
  acceptedThread,
  askSharer,
  completedCall,
  createOperator,
  createPerson,
  createSharer,
  openRequest,
  refused,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
await forbidCollectionScans();
const operator = await createOperator(server);

const act = ({ id }, action, by = operator) => by.post(`/operator/reports/${id}/${action}`);
const shown = async ({ id }, status = 'open', by = operator) =>
  (await listed(by, `/operator/reports?status=${status}&limit=200`)).find((one) => one.id === id);
const finds = async (person, sharer) =>
  (await listed(person, `/sharers?schoolIds=${sharer.schoolId}&limit=200`)).some(
    ({ id }) => id === sharer.id,
  );

async function reportedThreat() {
  const author = await createPerson(server, { nickname: 'Menace' });
  const { sharer, requestId } = await acceptedThread(server, { asker: author });
  const messageIds = [
    (await said(server, author, requestId, 'A threat')).id,
    (await said(server, sharer, requestId, 'Please stop')).id,
  ];
  return { author, sharer, report: await succeeds(reportPerson(sharer, author, { messageIds })) };
}

const evidenceIn = ({ target, quotes }) => [target.nickname, ...quotes.map(({ body }) => body)];

test('a block follows the blocked address through any number of accounts, until it is lifted', async () => {
  const { asker, sharer } = await acceptedThread(server);
  await succeeds(sharer.put(`/blocks/${asker.id}`));
  const back = await returnAs(server, await returnAs(server, asker));
  await refused(askSharer(back, sharer), 409, 'sharer_unavailable');
  assert.equal(await finds(back, sharer), false);

  const [entry, ...others] = await listed(sharer, '/blocks');
  assert.deepEqual([entry.id, entry.nickname, others], [asker.id, null, []]);
  await succeeds(sharer.delete(`/blocks/${entry.id}`));
  assert.equal(await finds(back, sharer), true);
  await succeeds(askSharer(back, sharer));
});

test('a block follows the blocker too, who can still lift it', async () => {
  const { asker, sharer } = await acceptedThread(server);
  await succeeds(asker.put(`/blocks/${sharer.id}`));
  const back = await returnAs(server, asker);
  await refused(askSharer(back, sharer), 409, 'sharer_unavailable');
  await succeeds(back.delete(`/blocks/${(await listed(back, '/blocks'))[0].id}`));
  await succeeds(askSharer(back, sharer));
});

test('whoever takes over a deleted address is not told whom it has blocked', async () => {
  const { asker, sharer } = await acceptedThread(server);
  await succeeds(sharer.put(`/blocks/${asker.id}`));
  const stranger = await returnAs(server, sharer);
  const [{ id, nickname, inherited }] = await listed(stranger, '/blocks');
  assert.deepEqual([id === asker.id, nickname, inherited], [false, null, true]);
  for (const guess of [id, asker.id]) {
    await refused(stranger.get(`/blocks/${guess}`), 404, 'not_found');
  }
  await succeeds(asker.delete(`/blocks/${id}`));
  assert.equal((await listed(stranger, '/blocks')).length, 1);
});

test('a blocked sharer who comes back is hidden from a search that has been made before', async () => {
  const { asker, sharer } = await acceptedThread(server);
  await succeeds(asker.put(`/blocks/${sharer.id}`));
  assert.equal(await finds(asker, sharer), false);
  const back = await returnAs(server, sharer);
  assert.ok((await server.context.hiddenFrom(asker.id)).has(back.id));
});

test('someone who has left can be blocked, which also closes what their new account began', async () => {
  const { asker, sharer } = await acceptedThread(server);
  const back = await returnAs(server, asker);
  const { requestId } = await openRequest(server, { asker: back, sharer });
  await succeeds(sharer.put(`/blocks/${asker.id}`));
  assert.equal((await succeeds(back.get(`/requests/${requestId}`))).status, 'declined');
});

test('the key of the hash is in the database, so a restart or another process reads the same', async () => {
  const { asker, sharer } = await acceptedThread(server);
  await succeeds(sharer.put(`/blocks/${asker.id}`));
  await succeeds(asker.delete('/me'));
  await server.restart();
  await forbidCollectionScans();
  const taps = await Promise.all([signUpAgain(server, asker), signUpAgain(server, asker)]);
  assert.equal(taps[0].id, taps[1].id);
  await refused(askSharer(taps[0], sharer), 409, 'sharer_unavailable');
});

test('a threat can be read and acted on after its author has left', async () => {
  const { author, report } = await reportedThreat();
  await succeeds(author.patch('/me', { nickname: 'Harmless' }));
  await succeeds(author.delete('/me'));
  assert.deepEqual(evidenceIn(await shown(report)), ['Menace', 'A threat', 'Please stop']);

  await succeeds(act(report, 'suspend'));
  await refused(signInAgain(author, 'any other password'), 403, 'account_suspended');
  await succeeds(act(report, 'restore'));
  await signUpAgain(server, author);
});

test('an open report reaches the new account, and is kept from it even as an operator', async () => {
  const { author, sharer, report } = await reportedThreat();
  const back = await returnAs(server, author, 'Fresh start');
  await grantOperator(back.email);
  assert.equal(await shown(report, 'open', back), undefined);
  await refused(act(report, 'dismiss', back), 403, 'own_record');

  const { requestId } = await openRequest(server, { asker: back, sharer });
  const other = await openRequest(server, { asker: back });
  await succeeds(reportPerson(sharer, back));
  await succeeds(reportPerson(other.sharer, back));
  const { target } = await succeeds(act(report, 'suspend'));
  assert.deepEqual([target.newAccount.nickname, target.reporterCount], ['Fresh start', 2]);
  await refused(back.get('/me'), 401, 'unauthenticated');
  await refused(signInAgain(back), 403, 'account_suspended');
  assert.equal((await succeeds(sharer.get(`/requests/${requestId}`))).status, 'withdrawn');
});

test('an asker who leaves after each call is still one half of a repeat pair', async () => {
  const sharer = await createSharer(server);
  let asker = await createPerson(server);
  for (const days of [1, 2, 3]) {
    await completedCall(server, { asker, sharer, slotAt: slotIn(server, days) });
    asker = await returnAs(server, asker);
  }
  const groups = await listed(
    operator,
    `/operator/payouts?month=${japanMonth(server.clock.now())}`,
  );
  const { payouts } = groups.find(({ id }) => id === sharer.id);
  assert.deepEqual(
    payouts.map(({ pairCalls }) => pairCalls),
    [3, 3, 3],
  );
});

test('the reviews of one asker weigh as one, whichever account wrote them', async () => {
  const [returning, staying] = [await createSharer(server), await createSharer(server)];
  for (const sharer of [returning, staying]) {
    let asker = await createPerson(server);
    for (const days of [1, 2]) {
      const { booking } = await completedCall(server, {
        asker,
        sharer,
        slotAt: slotIn(server, days),
      });
      await succeeds(asker.post(`/bookings/${booking.id}/review`, { stars: 5 }));
      if (sharer === returning) asker = await returnAs(server, asker);
    }
  }
  const repeatsOf = async ({ id }) => (await SharerProfile.findById(id)).repeatRatings;
  assert.deepEqual(await repeatsOf(returning), await repeatsOf(staying));
});

test('the proof of a sharer who has come back is reviewed beside their ratings and reports', async () => {
  const { asker, sharer, booking } = await completedCall(server);
  await succeeds(asker.post(`/bookings/${booking.id}/review`, { stars: 1, comment: 'Rude' }));
  await succeeds(reportPerson(asker, sharer));
  const earlierOf = async (person, by = operator) => {
    const { child } = await childAwaitingVerification(server, { sharer: person });
    return (await succeeds(by.get(`/operator/children/${child.id}`))).earlier;
  };
  assert.equal(await earlierOf(sharer), null);

  const back = await returnAs(server, sharer);
  await succeeds(back.put('/profile', { tags: ['costs'], pricePer30: 0, availability: [] }));
  const { reviews, reports, ...counts } = await earlierOf(back);
  assert.deepEqual(counts, { accountCount: 1, ratingAvg: 1, ratingCount: 1, reportCount: 1 });
  assert.deepEqual([reviews[0].comment, reports[0].reason], ['Rude', 'They were rude.']);
  await grantOperator(back.email);
  assert.equal(await earlierOf(back, back), null);
});

test('the address is kept until the last payout is settled, and never for a call of ¥0', async () => {
  const { sharer } = await completedCall(server);
  await completedCall(server, { sharer, slotAt: slotIn(server, 3) });
  const payouts = await listed(sharer, '/payouts');
  await returnAs(server, sharer);
  for (const { id } of payouts) {
    assert.equal(await addressOf(sharer.id), sharer.email);
    await succeeds(operator.post('/operator/payouts/paid', { ids: [id] }));
  }
  assert.ok(!JSON.stringify(await User.findById(sharer.id)).includes(sharer.email));

  const free = await createSharer(server, { pricePer30: 0 });
  await completedCall(server, { sharer: free });
  await succeeds(free.delete('/me'));
  await assert.rejects(addressOf(free.id), /deleted, with its address/);
});

test('the words of someone who has left go 90 days after the report is resolved', async () => {
  const [early, late, waiting] = [
    await reportedThreat(),
    await reportedThreat(),
    await reportedThreat(),
  ];
  for (const { author } of [early, waiting]) await succeeds(author.delete('/me'));
  await server.travel({ by: 10 * DAY });
  for (const { report } of [early, late]) await succeeds(act(report, 'dismiss'));
  const evidence = async ({ report }, status = 'resolved') =>
    evidenceIn(await shown(report, status));
  const [kept, erased] = [
    ['Menace', 'A threat', 'Please stop'],
    [null, '', 'Please stop'],
  ];

  await server.travel({ by: EVIDENCE_KEPT - 1 });
  assert.deepEqual(await evidence(early), kept);
  await server.travel({ by: 1 });
  assert.deepEqual([await evidence(early), await evidence(late)], [erased, kept]);
  assert.deepEqual(await evidence(waiting, 'open'), kept);
  await succeeds(late.author.delete('/me'));
  assert.doesNotMatch(JSON.stringify(await Report.findById(late.report.id)), /Menace|threat/);
  assert.deepEqual(server.faults, []);
});
