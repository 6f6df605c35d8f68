import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, toIso } from '#shared/time.js';
import { forbidCollectionScans, returnAs } from './support/safety.js';
import {
  askSharer,
  createPerson,
  createSharer,
  openRequest,
  refused,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
await forbidCollectionScans();

/** The refusal and the sharer's page must name the same time. */
async function assertWaitsUntil(asker, sharer, instant) {
  const askAgainAt = toIso(instant);
  const shown = async () => (await succeeds(asker.get(`/sharers/${sharer.id}`))).askAgainAt;
  await server.travel(instant - 1);
  assert.deepEqual(await refused(askSharer(asker, sharer), 409, 'request_too_soon'), {
    askAgainAt,
  });
  assert.equal(await shown(), askAgainAt);
  await succeeds(askSharer(asker, await createSharer(server)));
  await server.travel(instant);
  assert.equal(await shown(), null);
  await succeeds(askSharer(asker, sharer));
}

test('one sharer gets at most 3 requests from an asker in 7 days', async () => {
  const [asker, sharer] = [await createPerson(server), await createSharer(server)];
  const firstAt = server.clock.now();
  for (let count = 0; count < 3; count += 1) {
    const { requestId } = await openRequest(server, { asker, sharer });
    await succeeds(asker.post(`/requests/${requestId}/withdraw`));
    server.clock.advance(DAY);
  }
  await assertWaitsUntil(asker, sharer, firstAt + 7 * DAY);
});

test('a decline holds for 7 days from the answer, not from the request', async () => {
  const { asker, sharer, requestId } = await openRequest(server);
  server.clock.advance(3 * DAY - 1);
  await succeeds(sharer.post(`/requests/${requestId}/decline`));
  await assertWaitsUntil(asker, sharer, server.clock.now() + 7 * DAY);
});

test('the wait after a decline follows the address', async () => {
  const { asker, sharer, requestId } = await openRequest(server);
  await succeeds(sharer.post(`/requests/${requestId}/decline`));
  const details = await refused(
    askSharer(await returnAs(server, asker), sharer),
    409,
    'request_too_soon',
  );
  assert.deepEqual(details, { askAgainAt: toIso(server.clock.now() + 7 * DAY) });
});

test('a block looks like a decline and a pause, in the thread and in the refusal', async () => {
  const seenAfter = async (close) => {
    const { asker, sharer, requestId } = await openRequest(server);
    await close(sharer, asker, requestId);
    const answers = [await asker.get(`/requests/${requestId}`), await askSharer(asker, sharer)];
    return JSON.stringify(answers.map(({ body }) => body)).replace(/[0-9a-f]{24}/g, '');
  };
  const afterBlock = await seenAfter((sharer, asker) =>
    succeeds(sharer.put(`/blocks/${asker.id}`)),
  );
  const afterDecline = await seenAfter(async (sharer, _asker, requestId) => {
    await succeeds(sharer.post(`/requests/${requestId}/decline`));
    await succeeds(sharer.patch('/profile', { active: false }));
  });
  assert.equal(afterBlock, afterDecline);
  assert.match(afterBlock, /"declinedAt":"2027/);
});
