import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import fc from 'fast-check';
import jwt from 'jsonwebtoken';
import { io } from 'socket.io-client';
import { EVENTS } from '#shared/events.js';
import { childAwaitingVerification, sampleJpeg, sendProof } from './support/proofs.js';
import { sendRaw } from './support/rawHttp.js';
import { connect, eventually, refused, serverForTests, succeeds } from './support/suite.js';

const server = await serverForTests({ settings: { RATE_LIMIT_SCALE: 10 } });
const { sharer, child } = await childAwaitingVerification(server);
const { token } = sharer;
const jpeg = await sampleJpeg();

afterEach(async () => {
  assert.deepEqual(server.faults.splice(0), []);
  await succeeds(sharer.get('/me'));
});

const part = (disposition, content = 'x') =>
  `--edge\r\nContent-Disposition: ${disposition}\r\n\r\n${content}\r\n`;
const FILE = part('form-data; name="proof"; filename="a.jpg"', jpeg.toString('latin1'));
const END = '--edge--\r\n';

const upload = (text, type = 'multipart/form-data; boundary=edge') =>
  sendRaw(server, {
    method: 'post',
    path: `/children/${child.id}/proof`,
    token,
    headers: { 'content-type': type },
    body: Buffer.from(text, 'latin1'),
  });

test('a broken form is refused', async () => {
  assert.equal((await upload(FILE + END)).status, 200);
  const forms = {
    empty: [''],
    'cut short': [FILE.slice(0, 400)],
    'with no end': [FILE],
    'with no file': [part('form-data; name="proof"') + END],
    'with two files': [FILE + FILE + END],
    'with a nameless field': [part('form-data; name=""') + END],
    'with a bad header': [`--edge\r\n: \0\r\n\r\nx\r\n${END}`],
    'with an endless header': [part(`form-data; name="${'a'.repeat(100_000)}"`) + END],
    'with many fields': [part('form-data; name="a"').repeat(500) + FILE + END],
    'with a huge index': [
      part('form-data; name="a[4294967294]"') + part('form-data; name="a[b]"') + END,
    ],
    'with a deep name': [part(`form-data; name="a${'[a]'.repeat(4000)}"`) + END],
    'with a prototype': [part('form-data; name="__proto__[polluted]"') + END],
    'with no boundary': [FILE + END, 'multipart/form-data'],
    'with another boundary': [FILE + END, 'multipart/form-data; boundary=other'],
    'that is JSON': ['{"proof":{"$ne":null}}', 'application/json'],
  };
  for (const [name, form] of Object.entries(forms)) {
    assert.equal((await upload(...form)).status, 400, `a form ${name}`);
  }
  assert.equal({}.polluted, undefined);
});

test('an image that claims enormous dimensions, or has damaged bytes, is never a fault', async () => {
  const enormous = Buffer.from(jpeg);
  const frame = enormous.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) enormous.writeUInt16BE(65_000, frame + offset);
  await refused(sendProof(sharer, child.id, enormous), 413, 'too_many_pixels');

  const damage = fc.array(fc.tuple(fc.nat(400), fc.nat(255)), { minLength: 1 });
  for (const changes of fc.sample(damage, { seed: 8, numRuns: 30 })) {
    const damaged = Buffer.from(jpeg);
    for (const [offset, byte] of changes) damaged[offset] = byte;
    const { status } = await sendProof(sharer, child.id, damaged);
    assert.ok([200, 413, 415].includes(status), `${changes} answered ${status}`);
  }
});

test('an address that names nothing is a 4xx, and reaches no file outside the web app', async () => {
  const paths = [
    ...['/%', '/app/%E3%81', '/%00', '/me/', '/../package.json', '/%2e%2e/package.json'],
    ...['/..%2f..%2fpackage.json', '/.env', '/socket.io/?EIO=4&transport=polling'],
    `/${'a'.repeat(20_000)}`,
  ];
  for (const path of paths) {
    const { status } = await sendRaw(server, { path });
    assert.ok(status >= 400 && status < 500, `${path.slice(0, 50)} answered ${status}`);
  }
});

test('a token that the server did not sign opens nothing', async () => {
  const claims = jwt.decode(token);
  const forged = [
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    token.slice(0, -4),
    'a.b.c',
  ];
  for (const one of forged) {
    assert.equal((await sendRaw(server, { path: '/me', token: one })).status, 401);
  }
  for (const one of [...forged, { $ne: null }, [token], 7, null]) {
    await assert.rejects(connect(server, { token: one }), { message: 'unauthenticated' });
  }
  const elsewhere = io(`${server.url}/admin`, { transports: ['websocket'], auth: { token } });
  server.sockets.add(elsewhere);
  const refusal = await new Promise((resolve) => elsewhere.on('connect_error', resolve));
  assert.equal(refusal.message, 'Invalid namespace');
});

test('an unknown event is refused, and a broken frame closes only its own socket', async () => {
  const steady = await connect(server, sharer);
  for (const name of ['__proto__', 'constructor', 'error', EVENTS.messageNew, 7]) {
    assert.equal((await steady.ask(name, {})).error.code, 'not_found');
  }
  const frames = [
    ...['2', '2{', '2[]', '2[{"toString":1}]', '2["disconnect"]', '9', '0[', '4"error"'],
    ...['5999999999-["heartbeat"]', Buffer.from([1, 2, 3])],
  ];
  for (const frame of frames) {
    const { engine } = (await connect(server, sharer)).io;
    engine.write(frame);
    await eventually(() => engine.readyState === 'closed').catch(() => assert.fail(`${frame}`));
  }
  assert.equal((await steady.ask(EVENTS.heartbeat)).ok, true);
});
