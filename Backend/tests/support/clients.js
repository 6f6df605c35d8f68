import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { EVENTS } from '#shared/events.js';

/** REST calls that give `{ status, body, code, headers }`, where `code` is the error's. */
export function restClient(url, token) {
  async function call(method, route, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + route, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const answer = headers.get('content-type')?.includes('json')
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status, headers, body: answer, code: answer.error?.code };
  }
  const verbs = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(
    verbs.map((verb) => [verb, (route, body) => call(verb.toUpperCase(), route, body)]),
  );
}

/** The body of a call that must succeed. */
export async function succeeds(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** The details of a call that must be refused in this way. */
export async function refused(call, status, code) {
  const answer = await call;
  assert.deepEqual([answer.status, answer.code], [status, code]);
  return answer.body.error.details;
}

/** Waits until `look` gives something, and gives that. */
export async function eventually(look, patience = 15_000) {
  for (const giveUpAt = Date.now() + patience; Date.now() < giveUpAt; await sleep(15)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Never happened: ${look}`);
}

/** A connected socket. `heard(event)` lists what has arrived, and `hears(event, test)` waits. */
export async function connect(server, { token, headers }, url = server.url) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    extraHeaders: headers,
    reconnection: false,
    forceNew: true,
  });
  server.sockets.add(socket);
  const arrived = [];
  socket.onAny((event, payload) => arrived.push({ event, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  const heard = (name) =>
    arrived.filter(({ event }) => event === name).map(({ payload }) => payload);
  const ask = (event, payload) => socket.timeout(15_000).emitWithAck(event, payload);
  const post = (fields) => ask(EVENTS.messageSend, { clientId: randomUUID(), ...fields });
  return Object.assign(socket, {
    heard,
    hears: (name, test = () => true) => eventually(() => heard(name).find(test)),
    ask,
    say: (requestId, body, more) => post({ requestId, kind: 'text', body, ...more }),
    propose: (requestId, slotAt, more) => post({ requestId, kind: 'proposal', slotAt, ...more }),
  });
}
