import { randomBytes } from 'node:crypto';
import { createAllocations, RELAY_ADDRESS } from './allocations.js';
import { createAuthentication } from './authentication.js';
import { createRequests, peerPortOf } from './requests.js';
import * as stun from './stun.js';

const { Attribute, Kind, Method, Refusal } = stun;

const MAX_DATAGRAM_BYTES = 2048;
/** Opus at its highest rate is half of this, and speech a twentieth. */
export const MAX_BYTES_PER_SECOND = 128_000;

/**
 * A TURN server without its socket. It opens none for allocations either: a packet goes from one
 * client to another in memory, and only if they are the two parties of one room, and
 * `isLive(room)` says that its call is on.
 *
 * `clock` decides whether credentials have lapsed. Lifetimes run on `elapsed`, because clients
 * renew them by their own timers, whatever happens to the time of day.
 */
export function createSwitchboard({
  secret,
  clock,
  isLive,
  send,
  elapsed = () => performance.now(),
}) {
  const allocations = createAllocations(elapsed);
  const authentication = createAuthentication({ secret, elapsed });
  const answer = createRequests({ allocations, clock, elapsed });

  function withinRate({ meter }, bytes, now) {
    const second = Math.floor(now / 1000);
    if (meter.second !== second) Object.assign(meter, { second, bytes: 0 });
    meter.bytes += bytes;
    return meter.bytes <= MAX_BYTES_PER_SECOND;
  }

  function dataIndication(from, data) {
    const id = randomBytes(12);
    const peer = stun.encodeAddress({ address: RELAY_ADDRESS, port: from.port }, id);
    const attributes = [
      [Attribute.peerAddress, peer],
      [Attribute.data, data],
    ];
    return stun.encodeMessage({ method: Method.data, kind: Kind.indication, id, attributes });
  }

  function pass(from, peerPort, data) {
    const to = allocations.atPort(peerPort);
    if (!from || !to || !data || from.room !== to.room || from.userId === to.userId) return;
    if (!isLive(from.room)) return;
    const now = elapsed();
    if (from.permittedUntil <= now || to.permittedUntil <= now) return;
    from.heardAt = now;
    // Headers count too, or empty packets would be free.
    if (!withinRate(from, data.length + 32, now)) return;
    const channel = to.channelByPeerPort.get(from.port);
    send(channel ? stun.encodeChannelData(channel, data) : dataIndication(from, data), to.client);
  }

  function respond(message, client) {
    const { method, id } = message;
    const reply = (kind, attributes, key) =>
      send(stun.encodeMessage({ method, kind, id, attributes, key }), client);

    // Browsers ask this of a TURN server too, and finish gathering 40 s late without an answer.
    if (method === Method.binding) {
      return reply(Kind.success, [[Attribute.mappedAddress, stun.encodeAddress(client, id)]]);
    }
    const { caller, refusal } = authentication.identify(message, client);
    const outcome = refusal ?? answer(message, client, caller);
    if (Array.isArray(outcome)) return reply(Kind.success, outcome, caller.key);

    const error = [Attribute.errorCode, stun.encodeErrorCode(outcome)];
    return [Refusal.unauthorized, Refusal.staleNonce].includes(outcome)
      ? reply(Kind.error, [error, ...authentication.challenge(client)])
      : reply(Kind.error, [error], caller.key);
  }

  function receive(bytes, client) {
    if (bytes.length > MAX_DATAGRAM_BYTES) return;
    const frame = stun.decodeChannelData(bytes);
    if (frame) {
      const from = allocations.ofClient(client);
      pass(from, from?.peerPortByChannel.get(frame.channel), frame.data);
      return;
    }
    const message = stun.decodeMessage(bytes);
    if (message?.kind === Kind.request) {
      respond(message, client);
    } else if (message?.kind === Kind.indication && message.method === Method.send) {
      const data = message.attributes.get(Attribute.data);
      pass(allocations.ofClient(client), peerPortOf(message), data);
    }
  }

  return { receive, sweep: allocations.sweep };
}
