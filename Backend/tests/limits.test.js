import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { PROOF_MAX_BYTES } from '#shared/limits.js';
import { RATE_LIMITS } from '../utils/network/rateLimits.js';
import { useUp } from './support/limits.js';
import { childAwaitingVerification, sampleJpeg, sendProof } from './support/proofs.js';
import { sendRaw } from './support/rawHttp.js';
import {
  connect,
  createPerson,
  eventually,
  refused,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests({ settings: { TRUST_PROXY: 1 } });
const parent = await createPerson(server);

/** A call as the proxy passes it on: what the caller claimed, then the address that it came from. */
async function from(address, call) {
  const headers = { 'x-forwarded-for': address };
  return (await sendRaw(server, { ...call, headers })).status;
}

const signIn = ({ email, password = 'correct horse' }) => ({
  method: 'post',
  path: '/auth/session',
  body: JSON.stringify({ email, password }),
});
const BAD_TOKEN = { path: '/me', token: 'bad' };

test('the documented rates are the server’s', () => {
  const docs = readFileSync(new URL('../../docs/api/README.md', import.meta.url), 'utf8');
  const spans = { 60: 'a minute', 600: '10 minutes', 900: '15 minutes', 3600: 'an hour' };
  for (const [name, [points, seconds]] of Object.entries(RATE_LIMITS)) {
    const counted = name.endsWith('ByAddress') ? 'address' : 'account';
    const row = `\\b${points.toLocaleString('en')}\\b.* an ${counted} in ${spans[seconds]}`;
    assert.match(docs, new RegExp(row), name);
  }
});

const BY_ACCOUNT = {
  callsByAccount: async (person) => (await person.get('/me')).code,
  requestsByAccount: async (person) => (await person.post('/requests')).code,
  reportsByAccount: async (person) => (await person.post('/reports')).code,
  uploadsByAccount: async (person) => (await sendProof(person, 'f'.repeat(24), 'bytes')).code,
  socketsByAccount: (person) => connect(server, person).catch(({ data }) => data.code),
  eventsByAccount: async (person) => (await (await connect(server, person)).ask('any')).error.code,
  messagesByAccount: async (person) => (await (await connect(server, person)).say()).error.code,
};

for (const [name, use] of Object.entries(BY_ACCOUNT)) {
  test(`${name} allows its last use, refuses the next, and spares the neighbour`, async () => {
    const person = await createPerson(server);
    await useUp(server, name, person.id, 1);
    assert.notEqual(await use(person), 'rate_limited');
    assert.equal(await use(person), 'rate_limited');
    assert.notEqual(await use(parent), 'rate_limited');
  });
}

test('a refusal says when to try again', async () => {
  const person = await createPerson(server);
  await useUp(server, 'reportsByAccount', person.id);
  const { headers, body } = await person.post('/reports');
  assert.ok(body.error.details.retryAfterSeconds > 3000);
  assert.equal(Number(headers.get('retry-after')), body.error.details.retryAfterSeconds);
});

test('behind a proxy each address is counted apart, whatever its caller claims', async () => {
  await useUp(server, 'newAccountsByAddress', '192.0.2.1', 1);
  assert.equal(await from('192.0.2.1', signIn({ email: 'first@example.com' })), 200);
  const next = signIn({ email: 'second@example.com' });
  assert.equal(await from('198.51.100.9, 192.0.2.1', next), 429);
  assert.equal(await from('192.0.2.1', signIn(parent)), 200);
  assert.equal(await from('192.0.2.1, 192.0.2.2', next), 200);

  await useUp(server, 'signInsByAddress', '192.0.2.3', 1);
  assert.equal(await from('192.0.2.3', signIn(parent)), 200);
  assert.equal(await from('192.0.2.3', signIn(parent)), 429);
});

test('changing address gives a guesser no more guesses', async () => {
  const person = await createPerson(server);
  await useUp(server, 'wrongPasswordsByAccount', person.id, 1);
  const guess = signIn({ email: person.email.toUpperCase() });
  assert.deepEqual([await from('192.0.2.4', guess), await from('192.0.2.5', guess)], [401, 429]);
  const change = { currentPassword: 'a guess at it', newPassword: 'a new password' };
  await refused(person.post('/me/password', change), 429, 'rate_limited');
  await succeeds(person.get('/me'));
});

test('IPv6 callers are counted by prefix, and IPv4 callers however they are written', async () => {
  await useUp(server, 'refusedTokensByAddress', '2001:db8:0:100::1');
  await useUp(server, 'refusedTokensByAddress', '192.0.2.6');
  const expected = {
    '2001:db8:0:100::2': 429,
    '2001:0DB8:0:1ff:aaaa:bbbb:cccc:dddd': 429,
    '2001:db8:0:200::1': 401,
    '::ffff:192.0.2.6': 429,
    '::ffff:192.0.2.7': 401,
    'not an address': 401,
  };
  for (const [address, status] of Object.entries(expected)) {
    assert.equal(await from(address, BAD_TOKEN), status, address);
  }
  const through = (address) => ({ token: 'bad', headers: { 'x-forwarded-for': address } });
  await assert.rejects(connect(server, through('2001:db8:0:101::9')), { message: 'rate_limited' });
  await assert.rejects(connect(server, through('2001:db8:0:201::9')), {
    message: 'unauthenticated',
  });
});

test('parents behind one address carry on when a neighbour has used up its limits', async () => {
  const address = '192.0.2.8';
  for (const name of Object.keys(RATE_LIMITS).filter((one) => one.endsWith('ByAddress'))) {
    await useUp(server, name, address);
  }
  const parents = await Promise.all(Array.from({ length: 50 }, () => createPerson(server)));
  for (const { token } of parents) {
    assert.equal(await from(address, { path: '/threads', token }), 200);
    const socket = await connect(server, { token, headers: { 'x-forwarded-for': address } });
    assert.equal((await socket.ask(EVENTS.heartbeat)).ok, true);
  }
});

test('a body, an upload and an event are taken up to their size, and no further', async () => {
  const { sharer, child } = await childAwaitingVerification(server);
  const { token } = sharer;
  const patch = (size) =>
    sendRaw(server, { method: 'patch', path: '/me', token, body: '{}'.padEnd(size) });
  assert.deepEqual([(await patch(131_072)).status, (await patch(131_073)).status], [200, 413]);

  const padded = async (size) =>
    sendProof(sharer, child.id, Buffer.concat([await sampleJpeg()], size));
  await succeeds(padded(PROOF_MAX_BYTES));
  await refused(padded(PROOF_MAX_BYTES + 1), 413, 'too_large');

  const socket = await connect(server, sharer);
  assert.equal((await socket.ask(EVENTS.heartbeat, 'a'.repeat(131_000))).ok, true);
  socket.emit(EVENTS.heartbeat, 'a'.repeat(131_072));
  await eventually(() => socket.disconnected);
});

test('a person’s 31st socket closes their oldest', async () => {
  const person = await createPerson(server);
  const sockets = [];
  while (sockets.length < 31) sockets.push(await connect(server, person));
  await eventually(() => sockets[0].disconnected);
  for (const socket of sockets.slice(1))
    assert.equal((await socket.ask(EVENTS.heartbeat)).ok, true);
});
