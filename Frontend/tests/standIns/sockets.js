import { EventEmitter } from 'node:events';
import { Refusal } from '@advice/shared/errors.js';
import { EVENTS } from '@advice/shared/events.js';

const later = (work) => Promise.resolve().then(work);

/** An in-process emitter in the shape of as much of socket.io-client as the app uses. */
export function createSockets(world) {
  // Its event names are people's ids.
  const people = new EventEmitter();

  const HANDLERS = {
    [EVENTS.heartbeat]: () => ({ now: world.now() }),
    [EVENTS.messageSend]: (user, payload) => ({ message: world.arranging.send(user, payload) }),
  };

  function io(_address, { auth, extraHeaders }) {
    const token = auth?.token ?? extraHeaders.Authorization.replace('Bearer ', '');
    const named = new EventEmitter();
    const any = new EventEmitter();
    let user = null;

    function receive(event, payload) {
      const copy = world.wire(payload);
      later(() => [any.emit('event', event, copy), named.emit(event, copy)]);
    }

    function answer(event, payload) {
      try {
        if (!HANDLERS[event]) throw new Refusal('not_found');
        return { ok: true, ...HANDLERS[event](user, payload) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        if (error.code === 'contact_details') {
          const { requestId, clientId } = payload;
          receive(EVENTS.messageBlocked, { requestId, clientId, found: error.details.found });
        }
        return { ok: false, error };
      }
    }

    try {
      user = world.accounts.admit(token);
      people.on(user.id, receive);
      later(() => named.emit('connect'));
    } catch (error) {
      later(() => named.emit('connect_error', { data: world.wire(error) }));
    }

    const socket = {
      on: (event, listener) => named.on(event, listener) && socket,
      onAny: (listener) => any.on('event', listener) && socket,
      off: () => named.removeAllListeners() && socket,
      offAny: () => any.removeAllListeners() && socket,
      disconnect: () => void (user && people.off(user.id, receive)),
      timeout: () => socket,
      emitWithAck: (event, payload) => later(() => world.wire(answer(event, payload))),
      emit: (event, acknowledge) => void socket.emitWithAck(event).then(acknowledge),
    };
    return socket;
  }

  return { io, tell: (userId, event, payload) => people.emit(userId, event, payload) };
}
