import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { ERRORS } from '#shared/errors.js';
import { DAY } from '#shared/time.js';
import Child from '../Models/Child.js';
import User from '../Models/User.js';
import { ROUTES, SOCKET_EVENTS } from '../Routes/index.js';
import { fullScene } from './support/fullScene.js';
import { proofForm } from './support/proofs.js';
import { routeOf, sampleCalls } from './support/sampleCalls.js';
import { takeSnapshot } from './support/snapshots.js';
import { connect, createPerson, restClient, serverForTests, succeeds } from './support/suite.js';

const server = await serverForTests();

/** Someone who could do everything, and whom the server has seen, until `end` ends their token. */
async function lapsed(end) {
  const person = await createPerson(server, { roles: ['asker', 'sharer', 'operator'] });
  await succeeds(person.get('/operator/reports'));
  await end(person);
  return person;
}

server.clock.advance(-180 * DAY);
const expired = await lapsed(() => server.clock.advance(180 * DAY));
const scene = await fullScene(server);
const withoutAccess = {
  nobody: restClient(server.url),
  expired,
  signedOut: await lapsed((person) => succeeds(person.delete('/auth/session'))),
  deleted: await lapsed((person) => succeeds(person.delete('/me'))),
  suspended: scene.suspension.person,
};
const newcomer = await createPerson(server, { nickname: null, roles: [] });
const bystander = await connect(server, await createPerson(server));
const calls = sampleCalls(scene);
const snapshot = await takeSnapshot(server);
afterEach(snapshot.restore);

const [users, children] = [await User.find(), await Child.find({ proofImageRef: { $ne: null } })];

/** All that `reader` must never be told. */
function secretsFrom(reader) {
  const personal = (user) =>
    user.id === reader.id ? [] : [user.email, user.authSubject, user.pushToken];
  const proofs = children.filter(
    ({ sharerId }) => ![sharerId, scene.operator.id].includes(reader.id),
  );
  return [
    ...users.flatMap((user) => [user.passwordHash, ...user.sessionIds, ...personal(user)]),
    ...proofs.map(({ proofImageRef }) => proofImageRef),
  ].filter(Boolean);
}

function assertDiscreet(reader, reply, label, due = []) {
  const text = Buffer.isBuffer(reply) ? reply.toString() : JSON.stringify(reply);
  const told = secretsFrom(reader).filter((secret) => text.includes(secret));
  assert.deepEqual(told, due, `${label} gave away a secret`);
}

const pushed = [];
const { realtime } = server.context;
const { toPeople } = realtime;
realtime.toPeople = (userIds, event, payload) => {
  pushed.push(...userIds.map((id) => ({ id, event, payload })));
  toPeople(userIds, event, payload);
};

async function emit(person, { name, body }) {
  const socket = await connect(server, person).catch((error) => error);
  const answer = socket instanceof Error ? { error: socket.data } : await socket.ask(name, body);
  socket.disconnect?.();
  return { status: answer.ok ? 200 : ERRORS[answer.error.code][0], body: answer };
}

function make(call, person) {
  if (call.isEvent) return emit(person, call);
  const form = call.file && proofForm(call.file, { details: call.details });
  return person[call.method](routeOf(call), form ?? call.body);
}

test('every route and event has a stated expectation', () => {
  const served = [
    ...ROUTES.map(({ method, path }) => `${method} ${path}`),
    ...SOCKET_EVENTS.map(({ name }) => name),
  ];
  assert.deepEqual(calls.map(({ name }) => name).sort(), served.sort());
});

for (const call of calls) {
  test(call.name, async () => {
    const statuses = {};
    const expected = {};
    for (const [who, person] of Object.entries({ ...withoutAccess, newcomer, ...call.callers })) {
      const { status, body } = await make(call, person);
      statuses[who] = status;
      expected[who] = call.expected[who in withoutAccess ? 'nobody' : who];
      assertDiscreet(person, body, who, call.reveals?.[who]);
      if (call.method === 'get') {
        // Without its cursor and filters, a list has its records in it.
        if (call.query)
          assertDiscreet(person, (await make({ ...call, query: null }, person)).body, who);
      } else if (status < 300) {
        await snapshot.restore();
      } else {
        assert.deepEqual(await snapshot.changedCollections(), [], `${who} was refused in vain`);
      }
    }
    assert.deepEqual(statuses, expected);
  });
}

test('a list holds nothing of other people’s', async () => {
  const lists = ['/requests', '/threads', '/bookings', '/notices', '/blocks', '/saved-schools'];
  for (const route of lists) {
    assert.ok((await succeeds(scene.asker.get(route))).items.length > 0, route);
  }
  for (const route of [...lists, '/payouts', '/children']) {
    assert.deepEqual((await succeeds(scene.operator.get(route))).items, [], route);
  }
});

test('no event gave away a secret, or reached someone whom it does not concern', () => {
  assert.ok(pushed.length > 50);
  for (const { id, event, payload } of pushed) assertDiscreet({ id }, payload, event);
  assert.ok(bystander.connected);
  for (const event of new Set(pushed.map((one) => one.event))) {
    assert.deepEqual(bystander.heard(event), [], event);
  }
  assert.deepEqual(server.faults, []);
});

test('the log holds no token, password, address or text', async () => {
  const { asker, message } = scene;
  const socket = await connect(server, asker);
  assert.equal((await socket.say(message.requestId, 'Ring 090-1234-5678')).ok, false);
  await asker.get(`/sharers?cramSchool=typed-by-a-parent&limit=0&token=${asker.token}`);
  await asker.post('/auth/session', { email: asker.email, password: 'a mistyped password' });

  const log = server.logged();
  assert.match(log, /^GET \/sharers 400\b/m);
  const typed = [message.body, '090-1234', 'typed-by', 'mistyped', asker.password, 'rude', '@'];
  const logged = [...typed, asker.token, ...secretsFrom({})].filter((text) => log.includes(text));
  assert.deepEqual(logged, []);
});
