import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { ERRORS } from '#shared/errors.js';
import { EVENTS } from '#shared/events.js';
import { fullScene } from './support/fullScene.js';
import { sendRaw } from './support/rawHttp.js';
import { routeOf, sampleCalls } from './support/sampleCalls.js';
import { takeSnapshot } from './support/snapshots.js';
import {
  fieldPaths,
  NEVER_VALID,
  oddUrlParts,
  oddValues,
  spoiled,
  withField,
} from './support/spoiling.js';
import { connect, eventually, serverForTests } from './support/suite.js';

const server = await serverForTests({ settings: { RATE_LIMIT_SCALE: 1000 } });
const scene = await fullScene(server);
const calls = sampleCalls(scene);
const snapshot = await takeSnapshot(server);

afterEach(async () => {
  assert.deepEqual(server.faults.splice(0), []);
  assert.equal({}.polluted, undefined);
  assert.deepEqual(await snapshot.changedCollections(), [], 'a refused call changed something');
});

const send = (call, changes) =>
  sendRaw(server, {
    method: call.method,
    path: routeOf(call),
    token: call.entitled.token,
    body: call.body && JSON.stringify(call.body),
    ...changes,
  });

/** A 429 would mean that the input was never looked at. */
function assertRefused({ status }, what) {
  const refused = status >= 400 && status < 500 && status !== 429;
  assert.ok(refused, `${what.slice(0, 120)} answered ${status}`);
}

async function assertHandled(answer, what) {
  if (answer.status < 300) await snapshot.restore();
  else assertRefused(answer, what);
}

/** `deliver(json)` sends a body or a payload. */
async function spoilEachField({ body }, seed, deliver) {
  for (const [index, path] of [[], ...fieldPaths(body)].entries()) {
    for (const json of NEVER_VALID) {
      // Fields that a schema does not know are dropped, so any object may pass for a whole body.
      const check = path.length === 0 && json[0] === '{' ? assertHandled : assertRefused;
      await check(await deliver(spoiled(body, path, json)), `${path} = ${json}`);
    }
    for (const json of oddValues(seed * 100 + index)) {
      await assertHandled(await deliver(spoiled(body, path, json)), `${path} = ${json}`);
    }
    if (path.length === 0) continue;
    await assertHandled(await deliver(JSON.stringify(withField(body, path))), `no ${path}`);
  }
}

async function spoilAddress(call, seed) {
  for (const name of Object.keys(call.params ?? {})) {
    for (const part of oddUrlParts(seed)) {
      const path = routeOf({ ...call, params: { ...call.params, [name]: part } });
      // Unblocking someone who is not blocked succeeds.
      await assertHandled(await send(call, { path }), path);
    }
  }
  for (const name of Object.keys(call.query ?? {})) {
    const { [name]: value, ...query } = call.query;
    const spoils = [
      `${name}[$ne]=1`,
      `${name}=${encodeURIComponent(value)}&${name}=${encodeURIComponent(value)}`,
      `__proto__[${name}]=1`,
    ];
    for (const spoil of [...spoils, ...oddUrlParts(seed).map((part) => `${name}=${part}`)]) {
      const path = `${routeOf({ ...call, query })}&${spoil}`;
      const answer = await send(call, { path });
      if (answer.status !== 200) assertRefused(answer, path);
    }
  }
}

async function spoilEncoding(call) {
  const json = JSON.stringify(call.body);
  const bodies = [
    { body: json.slice(0, -1) },
    { body: Buffer.from([0xff, 0xfe, 0x00, 0x7b]) },
    { body: json, headers: { 'content-type': 'application/json; charset=shift_jis' } },
    { body: json, headers: { 'content-encoding': 'gzip' } },
    { body: gzipSync(json + ' '.repeat(1_000_000)), headers: { 'content-encoding': 'gzip' } },
  ];
  for (const [index, changes] of bodies.entries()) {
    assertRefused(await send(call, changes), `body ${index}`);
  }
}

const statusOf = ({ error }) => ({ status: error ? ERRORS[error.code][0] : 200 });

/** The payload is written as it is, and acknowledged under a number of the socket's own choosing. */
function askRaw(socket, name, json) {
  return new Promise((resolve, reject) => {
    const id = socket.ids++;
    socket.acks[id] = resolve;
    socket.off('disconnect').on('disconnect', (reason) => reject(new Error(reason)));
    socket.io.engine.write(`2${id}["${name}",${json}]`);
  });
}

async function spoilEvent(call, seed) {
  const socket = await connect(server, call.entitled);
  await spoilEachField(call, seed, async (json) => statusOf(await askRaw(socket, call.name, json)));
  for (const path of [[], ...fieldPaths(call.body)]) {
    const answer = await socket.ask(call.name, withField(call.body, path, Buffer.from('bytes')));
    assertRefused(statusOf(answer), `${path} as bytes`);
  }

  // With no callback, the refusal comes as an event.
  const payloads = [[], [null], [7, 'more', call.body]];
  for (const payload of payloads) socket.emit(call.name, ...payload);
  await eventually(() => socket.heard(EVENTS.refused).length === payloads.length);
  for (const { event, error } of socket.heard(EVENTS.refused)) {
    assert.deepEqual([event, error.code], [call.name, 'invalid_input']);
  }
}

for (const [seed, call] of calls.entries()) {
  if (!call.body && !call.params && !call.query) continue;
  test(call.name, async () => {
    if (call.isEvent) return spoilEvent(call, seed);
    await spoilAddress(call, seed);
    if (!call.body) return;
    await spoilEachField(call, seed, (body) => send(call, { body }));
    await spoilEncoding(call);
  });
}

test('a route or event that takes no input ignores what it is sent', async () => {
  for (const call of calls.filter(({ body, file }) => !body && !file)) {
    const answer = call.isEvent
      ? statusOf(await askRaw(await connect(server, call.entitled), call.name, NEVER_VALID[5]))
      : await send(call, { body: '{"$ne":', headers: { 'content-length': 7 } });
    assert.ok(answer.status < 300, call.name);
    await snapshot.restore();
  }
});
