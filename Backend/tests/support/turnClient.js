import { randomBytes } from 'node:crypto';
import * as stun from '../../Embedded/Relay/stun.js';

const { Attribute, Kind, Method } = stun;

function errorCodeOf(reply) {
  const field = reply.attributes.get(Attribute.errorCode);
  return field ? field[2] * 100 + field[3] : null;
}

export const peerAttribute = (peer) => [
  Attribute.peerAddress,
  stun.encodeAddress(peer, Buffer.alloc(12)),
];

export const sendIndication = (peer, data) =>
  stun.encodeMessage({
    method: Method.send,
    kind: Kind.indication,
    id: randomBytes(12),
    attributes: [peerAttribute(peer), [Attribute.data, Buffer.from(data)]],
  });

/** A TURN client over `exchange(bytes)`, which sends one datagram and resolves to the answer. */
export function createTurnClient({ username, credential }, exchange) {
  let realm = Buffer.alloc(0);
  let nonce = Buffer.alloc(0);

  const sign = (method, attributes, id = randomBytes(12)) =>
    stun.encodeMessage({
      method,
      kind: Kind.request,
      id,
      attributes: [
        ...attributes,
        [Attribute.username, Buffer.from(username)],
        [Attribute.realm, realm],
        [Attribute.nonce, nonce],
      ],
      key: stun.longTermKey(username, realm, credential),
    });

  async function challenge() {
    const bare = { method: Method.allocate, kind: Kind.request, id: randomBytes(12) };
    const { attributes } = stun.decodeMessage(await exchange(stun.encodeMessage(bare)));
    realm = attributes.get(Attribute.realm);
    nonce = attributes.get(Attribute.nonce);
  }

  const request = async (method, attributes = [], id) =>
    stun.decodeMessage(await exchange(sign(method, attributes, id)));
  const outcomeOf = async (...args) => errorCodeOf(await request(...args));

  return {
    sign,
    challenge,
    /** Gives `{ relayed }`, or `{ refusal }`. The other requests give their error code, or null. */
    async allocate(id) {
      if (nonce.length === 0) await challenge();
      const udp = [Attribute.transport, Buffer.of(17, 0, 0, 0)];
      const reply = await request(Method.allocate, [udp], id);
      const relayed = stun.decodeAddress(reply.attributes.get(Attribute.relayedAddress));
      return relayed ? { relayed } : { refusal: errorCodeOf(reply) };
    },
    refresh: (seconds = 600) =>
      outcomeOf(Method.refresh, [[Attribute.lifetime, stun.uint32(seconds)]]),
    permit: (peer) => outcomeOf(Method.createPermission, [peerAttribute(peer)]),
    bind: (channel, peer) =>
      outcomeOf(Method.channelBind, [
        [Attribute.channel, stun.uint32(channel * 0x10000)],
        peerAttribute(peer),
      ]),
  };
}
