import { RELAY_ADDRESS } from './allocations.js';
import {
  Attribute,
  decodeAddress,
  encodeAddress,
  isChannelNumber,
  Method,
  Refusal,
  uint32,
} from './stun.js';

const UDP = 17;
const LIFETIME_S = 600;
const PERMISSION_MS = 300_000;
const MAX_CHANNELS = 64;
/** Credentials that lapse do not cut a call short, and do not keep an allocation for ever either. */
const GRACE_MS = 3_600_000;

/** The relayed port that a message names as its peer. No other address is ever a peer. */
export function peerPortOf(message) {
  const peer = decodeAddress(message.attributes.get(Attribute.peerAddress));
  return peer?.address === RELAY_ADDRESS ? peer.port : null;
}

/** Answers authenticated TURN requests, with a list of attributes or a `Refusal`. */
export function createRequests({ allocations, clock, elapsed }) {
  const renewedExpiry = () => elapsed() + LIFETIME_S * 1000;

  function allocate(message, client, { username, room, userId, expiresAt }) {
    if (expiresAt <= clock.now()) return Refusal.unauthorized;
    if (message.attributes.get(Attribute.transport)?.[0] !== UDP) {
      return Refusal.unsupportedTransport;
    }
    const requestId = message.id.toString('hex');
    const allocation =
      allocations.ofClient(client) ??
      allocations.add({ client, username, room, userId, requestId, expiresAt: renewedExpiry() });
    if (!allocation) return Refusal.full;
    // The same request again means that our answer was lost.
    if (allocation.requestId !== requestId) return Refusal.allocationMismatch;

    const relayed = { address: RELAY_ADDRESS, port: allocation.port };
    return [
      [Attribute.relayedAddress, encodeAddress(relayed, message.id)],
      [Attribute.mappedAddress, encodeAddress(client, message.id)],
      [Attribute.lifetime, uint32(LIFETIME_S)],
    ];
  }

  function refresh(message, allocation) {
    if (message.attributes.get(Attribute.lifetime)?.equals(uint32(0))) {
      allocations.remove(allocation);
      return [[Attribute.lifetime, uint32(0)]];
    }
    allocation.expiresAt = renewedExpiry();
    return [[Attribute.lifetime, uint32(LIFETIME_S)]];
  }

  // Permissions go by IP address, and every peer has the same one.
  function createPermission(message, allocation) {
    if (peerPortOf(message) === null) return Refusal.forbidden;
    allocation.permittedUntil = elapsed() + PERMISSION_MS;
    return [];
  }

  // A channel lasts as long as its allocation: the permission that it renews is what lapses.
  function channelBind(message, allocation) {
    const peerPort = peerPortOf(message);
    if (peerPort === null) return Refusal.forbidden;
    const field = message.attributes.get(Attribute.channel);
    const channel = field?.length === 4 ? field.readUInt16BE(0) : 0;
    if (!isChannelNumber(channel)) return Refusal.badRequest;

    const { peerPortByChannel, channelByPeerPort } = allocation;
    if (peerPortByChannel.get(channel) !== peerPort) {
      if (peerPortByChannel.has(channel)) return Refusal.badRequest;
      if (peerPortByChannel.size >= MAX_CHANNELS) return Refusal.full;
      peerPortByChannel.set(channel, peerPort);
    }
    channelByPeerPort.set(peerPort, channel);
    return createPermission(message, allocation);
  }

  const onAllocation = new Map([
    [Method.refresh, refresh],
    [Method.createPermission, createPermission],
    [Method.channelBind, channelBind],
  ]);

  return function answer(message, client, caller) {
    if (message.method === Method.allocate) return allocate(message, client, caller);
    if (!onAllocation.has(message.method)) return Refusal.badRequest;
    const allocation = allocations.ofClient(client);
    if (!allocation) return Refusal.allocationMismatch;
    if (allocation.username !== caller.username) return Refusal.wrongCredentials;
    if (caller.expiresAt + GRACE_MS <= clock.now()) {
      allocations.remove(allocation);
      return Refusal.allocationMismatch;
    }
    return onAllocation.get(message.method)(message, allocation);
  };
}
