// Plays one script on the real server and on the screen tests' stand-ins, and compares the answers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { EVENTS } from '#shared/events.js';
import { PROOF_MAX_BYTES } from '#shared/limits.js';
import { childDetails, proofForm, sampleJpeg } from '../Backend/tests/support/proofs.js';
import {
  createSharer,
  eventually,
  restClient,
  serverForTests,
  slotIn,
} from '../Backend/tests/support/suite.js';
import { createStandIn } from '../Frontend/tests/standIns/index.js';

const server = await serverForTests();
const jpeg = await sampleJpeg();

const real = {
  addSharer: () => createSharer(server),
  answer: ({ method, path, query, body, token }) =>
    restClient(server.url, token)[method.toLowerCase()](
      `${path}?${new URLSearchParams(query)}`,
      body,
    ),
  io(_address, options) {
    const socket = io(server.url, { ...options, transports: ['websocket'], forceNew: true });
    server.sockets.add(socket);
    return socket;
  },
};

// The stand-ins raise no notices.
const COMPARED_EVENTS = [EVENTS.messageNew, EVENTS.messageBlocked, EVENTS.bookingUpdated];
// Ids and sample words differ between the two. These strings, and all numbers, must be equal.
const EXACT =
  /^(code|kind|type|status|role|roles|verification|body|nearest|free|taken|busy|group|state)$|At$/;
// Search's part of a sharer's page, and the fixed user's date.
const NOT_COMPARED = ['reasons', 'freeTimes', 'usualFreeTimes', 'createdAt'];

function shapeOf(value, key = '') {
  if (NOT_COMPARED.includes(key)) return typeof value;
  if (Array.isArray(value)) return key === 'tags' ? 'list' : value.map((one) => shapeOf(one, key));
  if (typeof value === 'string') return EXACT.test(key) ? value : 'string';
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([name, one]) => [name, shapeOf(one, name)]));
}

/** What each step was answered, and what each person's socket heard. */
async function play(side) {
  const steps = [];
  const note = (step, outcome, answer) => steps.push({ step, outcome, answer: shapeOf(answer) });

  async function call({ token }, route, body, query) {
    const [method, path] = route.split(' ');
    const { status, body: answer } = await side.answer({ method, path, query, body, token });
    const outcome = [status, answer?.error?.code].join(' ').trim();
    note(route.replace(/[0-9a-f]{24}/g, ':id'), outcome, status === 204 ? null : answer);
    return answer;
  }

  async function connect({ token }) {
    const socket = side.io('', { auth: { token }, reconnection: false });
    const heard = [];
    socket.onAny(
      (event, payload) => COMPARED_EVENTS.includes(event) && heard.push([event, payload]),
    );
    const refusal = await new Promise((done) =>
      socket.on('connect', done).on('connect_error', done),
    );
    note('connect', refusal?.data.code ?? 'ok', refusal?.data);
    async function ask(event, payload) {
      const answer = await socket.emitWithAck(event, payload);
      note(event, answer.error?.code ?? 'ok', answer);
      return answer.message;
    }
    return { heard, ask };
  }

  await call({}, 'POST /auth/session', { email: 'parent', password: 'a password' });
  const asker = await call({}, 'POST /auth/session', {
    email: 'parent@example.com',
    password: 'a password',
  });
  await call(asker, 'PATCH /me', { nickname: 'Sample parent', role: 'asker' });
  await call(asker, 'GET /me');
  await call({ token: 'expired' }, 'GET /me');
  await connect({ token: 'expired' });

  const sharers = [];
  while (sharers.length < 6) sharers.push(await side.addSharer());
  const [sharer, other] = sharers;
  const child = await call(asker, 'POST /children', childDetails(server));
  for (const bytes of [Buffer.alloc(PROOF_MAX_BYTES + 1), Buffer.from('plain text'), jpeg]) {
    await call(asker, `POST /children/${child.id}/proof`, proofForm(bytes));
  }
  await call(
    asker,
    'POST /children/with-proof',
    proofForm(jpeg, { details: childDetails(server) }),
  );
  await call({}, 'GET /contact');
  await call(asker, 'GET /children');

  for (const schoolIds of ['tokyo-kaisei', 'tokyo-oin']) {
    await call(asker, 'GET /sharers', undefined, { schoolIds });
  }
  await call(asker, 'GET /sharers', undefined, { schoolIds: 'tokyo-azabu', related: 'true' });
  await call(asker, 'GET /sharer-counts');

  const [askerSocket, sharerSocket] = [await connect(asker), await connect(sharer)];
  const [first, second] = [slotIn(server, 2), slotIn(server, 3)];
  const ask = ({ childId }, fields) =>
    call(asker, 'POST /requests', { childId, message: 'How was the interview?', ...fields });
  await ask(sharer, { proposedSlots: [slotIn(server, 31)] });
  const thread = await ask(sharer, { proposedSlots: [first] });
  await ask(sharer);
  const rival = await ask(other, { proposedSlots: [second] });
  for (const another of sharers.slice(2)) await ask(another);
  await call(asker, `GET /sharers/${sharer.id}`);
  await call(sharer, 'GET /requests', undefined, { role: 'sharer', status: 'open' });

  const at = `/requests/${thread.id}`;
  const send = (socket, clientId, fields) =>
    socket.ask(EVENTS.messageSend, { requestId: thread.id, clientId, kind: 'text', ...fields });
  await send(askerSocket, 'early', { body: 'Hello' });
  await call(other, `GET ${at}`);
  await call(asker, `POST ${at}/accept`, {});
  await call(sharer, `POST ${at}/accept`, { slotAt: first });
  await send(askerSocket, 'text', { body: 'Thank you' });
  await send(askerSocket, 'text', { body: 'Thank you' });
  await send(askerSocket, 'phone', { body: 'Call 090-0000-0000' });
  const unwanted = await send(sharerSocket, 'try', { kind: 'proposal', slotAt: second });
  for (const by of [sharer, asker, asker])
    await call(by, `POST ${at}/proposals/${unwanted.id}/decline`);
  const proposal = await send(sharerSocket, 'move', { kind: 'proposal', slotAt: second });
  await call(sharer, `POST ${at}/proposals/${proposal.id}/confirm`);
  await call(asker, `POST ${at}/proposals/${proposal.id}/confirm`);
  await call(other, `POST /requests/${rival.id}/accept`, { slotAt: second });

  await call(other, `GET /requests/${rival.id}/free-times`);
  await call(sharer, `GET ${at}/messages`, undefined, { after: 2 });
  await call(sharer, `POST ${at}/read`, { seq: 2 });
  await call(sharer, 'GET /threads');
  await call(asker, `GET ${at}`);
  for (const when of ['upcoming', 'past']) await call(asker, 'GET /bookings', undefined, { when });

  for (const { heard, ask: askOn } of [askerSocket, sharerSocket]) {
    await askOn(EVENTS.heartbeat);
    await eventually(() => heard.filter(([event]) => event === EVENTS.bookingUpdated).length === 2);
    for (const [event, payload] of heard) note('heard', event, payload);
  }
  return steps;
}

test('the stand-ins answer the main path as the real server does', async () => {
  const user = { nickname: null, roles: [] };
  const expected = await play(real);
  const actual = await play(createStandIn({ now: server.clock.now, user }));
  for (const [index, step] of expected.entries()) assert.deepEqual(actual[index], step);
  assert.equal(actual.length, expected.length);

  // Two sides that refused everything would also agree.
  const outcomes = expected.map(({ outcome }) => outcome);
  const refusals = ['401 unauthenticated', '413 too_large', '409 request_limit', '409 slot_taken'];
  for (const outcome of [...refusals, ...COMPARED_EVENTS]) {
    assert.ok(outcomes.includes(outcome), `The script never met ${outcome}.`);
  }
});
