import { ERRORS } from '@advice/shared/errors.js';
import { EVENTS } from '@advice/shared/events.js';
import { createStore } from '../../../utils/state/createStore.js';
import { logEvent } from '../../../utils/state/deviceLog.js';
import { ApiError } from '../../ApiError.js';
import { retryDelay, TIMING } from './timing.js';

const CONNECTED = Symbol('connected');
/** After this many failed tries the server counts as unreachable. The tries go on. */
const FAILURES_UNTIL_OFFLINE = 3;

/**
 * An account's connection to the server: one socket at a time, replaced whenever it closes or goes silent.
 * `wake()` says that the network changed or the app came back.
 */
export function createConnection({
  openSocket,
  getToken,
  expire,
  isOnline = () => true,
  onLost = () => {},
  onServerTime = () => {},
  timing = TIMING,
}) {
  const status = createStore({ status: 'reconnecting' });
  const listeners = new Map();
  let running = false;
  let socket = null;
  let failures = 0;
  /** The connection's one next step: a retry, giving up on a handshake, a heartbeat or its deadline. */
  let timer;
  let checking = false;

  const isConnected = () => status.getSnapshot().status === 'connected';
  const tell = (event, payload) => [...(listeners.get(event) ?? [])].forEach((fn) => fn(payload));

  function show(next) {
    if (next === status.getSnapshot().status) return;
    logEvent('connection', next);
    status.set({ status: next });
  }

  function on(event, listener) {
    if (!listeners.has(event)) listeners.set(event, new Set());
    listeners.get(event).add(listener);
    return () => void listeners.get(event).delete(listener);
  }

  function next(step, ms) {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    checking = false;
    const old = socket;
    socket = null;
    const unreachable = !running || !isOnline() || failures >= FAILURES_UNTIL_OFFLINE;
    show(unreachable ? 'offline' : 'reconnecting');
    old?.off().offAny().disconnect();
  }

  function retry(cause) {
    logEvent('connection', 'lost:', cause);
    hangUp();
    next(connect, retryDelay(failures++, timing));
    onLost();
  }

  function refused(token) {
    logEvent('connection', 'token refused');
    hangUp();
    next(async () => {
      if (getToken() === token) await expire();
      // The account is still open only if it has a newer token.
      if (running && !socket) connect();
    }, timing.newToken);
  }

  function alive() {
    checking = false;
    next(check, timing.heartbeat);
  }

  function check() {
    if (checking || !isConnected()) return;
    checking = true;
    next(() => retry('no heartbeat'), timing.silence);
    const asked = socket;
    const askedAt = Date.now();
    asked.emit(EVENTS.heartbeat, (answer) => {
      if (asked !== socket) return;
      // Only now, so that a server which accepts and then drops is not called at full speed.
      failures = 0;
      alive();
      // A slow answer tells of a time that has passed.
      if (Date.now() - askedAt < timing.firstRetry) onServerTime(answer.now);
    });
  }

  function connect() {
    hangUp();
    if (!running || !isOnline()) return;
    const token = getToken();
    socket = openSocket(token);
    next(() => retry('no handshake'), timing.answer);
    socket.on('connect', () => {
      show('connected');
      check();
      tell(CONNECTED);
    });
    socket.on('connect_error', ({ data }) =>
      data?.code === 'unauthenticated' ? refused(token) : retry(data?.code ?? 'unreachable'),
    );
    socket.on('disconnect', retry);
    socket.on(EVENTS.sessionEnded, () => refused(token));
    socket.onAny(tell);
  }

  /** Never buffered: without a connection it fails at once, and the caller decides what follows. */
  async function ask(event, payload) {
    if (!isConnected()) throw new ApiError('offline');
    const asked = socket;
    const doubt = setTimeout(check, timing.slowAnswer);
    const answer = await asked
      .timeout(timing.answer)
      .emitWithAck(event, payload)
      .catch(() => ({ error: { code: asked === socket ? 'timeout' : 'offline' } }));
    clearTimeout(doubt);
    if (!running) throw new ApiError('cancelled');
    const { ok, error, ...result } = answer;
    if (ok) return result;
    throw new ApiError(error.code, { status: ERRORS[error.code]?.[0], details: error.details });
  }

  return {
    status,
    isConnected,
    on,
    onConnected: (listener) => on(CONNECTED, listener),
    ask,
    wake() {
      if (!running) return;
      if (isConnected() && isOnline()) return check();
      failures = 0;
      connect();
    },
    start() {
      running = true;
      connect();
    },
    stop() {
      running = false;
      hangUp();
    },
  };
}
