// The wire format of STUN (RFC 8489) and TURN (RFC 8656), as far as WebRTC over UDP uses it.
import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import net from 'node:net';

export const Method = {
  binding: 0x1,
  allocate: 0x3,
  refresh: 0x4,
  send: 0x6,
  data: 0x7,
  createPermission: 0x8,
  channelBind: 0x9,
};
export const Kind = { request: 0x000, indication: 0x010, success: 0x100, error: 0x110 };
export const Attribute = {
  username: 0x06,
  integrity: 0x08,
  errorCode: 0x09,
  channel: 0x0c,
  lifetime: 0x0d,
  peerAddress: 0x12,
  data: 0x13,
  realm: 0x14,
  nonce: 0x15,
  relayedAddress: 0x16,
  transport: 0x19,
  mappedAddress: 0x20,
};
export const Refusal = {
  badRequest: 400,
  unauthorized: 401,
  forbidden: 403,
  allocationMismatch: 437,
  staleNonce: 438,
  wrongCredentials: 441,
  unsupportedTransport: 442,
  full: 508,
};

const COOKIE = Buffer.from('2112a442', 'hex');
const HEADER_BYTES = 20;
const INTEGRITY_BYTES = 24;
const KIND_BITS = 0x110;

const padded = (length) => (length + 3) & ~3;
const uint16 = (value) => Buffer.of(value >> 8, value & 0xff);
export const uint32 = (value) => Buffer.concat([uint16(value >>> 16), uint16(value & 0xffff)]);

export const longTermKey = (username, realm, password) =>
  createHash('md5').update(`${username}:${realm}:${password}`).digest();

/** The signature covers the message up to itself, under a length that already counts it. */
function signature(unsigned, key) {
  const length = uint16(unsigned.length - HEADER_BYTES + INTEGRITY_BYTES);
  const hmac = createHmac('sha1', key).update(unsigned.subarray(0, 2)).update(length);
  return hmac.update(unsigned.subarray(4)).digest();
}

/** Reads a STUN message, or gives null for anything that is not a whole one. */
export function decodeMessage(bytes) {
  if (bytes.length < HEADER_BYTES || bytes.length % 4 !== 0 || bytes[0] >= 0x40) return null;
  if (bytes.readUInt16BE(2) !== bytes.length - HEADER_BYTES) return null;
  if (!COOKIE.equals(bytes.subarray(4, 8))) return null;

  const attributes = new Map();
  let unsigned = null;
  // What follows the signature is not covered by it, and so is not read.
  for (let offset = HEADER_BYTES; offset < bytes.length && !unsigned;) {
    const type = bytes.readUInt16BE(offset);
    const end = offset + 4 + bytes.readUInt16BE(offset + 2);
    if (end > bytes.length) return null;
    if (!attributes.has(type)) attributes.set(type, bytes.subarray(offset + 4, end));
    if (type === Attribute.integrity) unsigned = bytes.subarray(0, offset);
    offset = padded(end);
  }

  const type = bytes.readUInt16BE(0);
  return {
    method: type & ~KIND_BITS,
    kind: type & KIND_BITS,
    id: bytes.subarray(8, HEADER_BYTES),
    attributes,
    isSignedWith(key) {
      const given = attributes.get(Attribute.integrity);
      return given?.length === 20 && timingSafeEqual(given, signature(unsigned, key));
    },
  };
}

function encodeAttribute([type, value]) {
  const padding = Buffer.alloc(padded(value.length) - value.length);
  return Buffer.concat([uint16(type), uint16(value.length), value, padding]);
}

/** `attributes` is a list of [type, bytes]. With a key, the message is signed. */
export function encodeMessage({ method, kind, id, attributes = [], key }) {
  const body = attributes.map(encodeAttribute);
  let bytes = Buffer.concat([uint16(method | kind), uint16(0), COOKIE, id, ...body]);
  if (key) {
    bytes = Buffer.concat([bytes, encodeAttribute([Attribute.integrity, signature(bytes, key)])]);
  }
  bytes.writeUInt16BE(bytes.length - HEADER_BYTES, 2);
  return bytes;
}

export const encodeErrorCode = (code) => Buffer.of(0, 0, Math.floor(code / 100), code % 100);

function addressBytes(address) {
  const ipv4 = address.replace(/^::ffff:/, '');
  if (net.isIPv4(ipv4)) return Buffer.from(ipv4.split('.').map(Number));
  const canonical = new URL(`http://[${address.split('%')[0]}]`).hostname.slice(1, -1);
  const [head, tail = []] = canonical.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  return Buffer.concat(groups.map((group) => uint16(parseInt(group, 16))));
}

const masked = (bytes, mask) => bytes.map((byte, index) => byte ^ mask[index]);

export function encodeAddress({ address, port }, id) {
  const host = addressBytes(address);
  const mask = Buffer.concat([COOKIE, id]);
  const family = uint16(host.length === 4 ? 1 : 2);
  return Buffer.concat([family, masked(uint16(port), mask), masked(host, mask)]);
}

/** Reads an IPv4 address, the only family that a relayed address has. Anything else gives null. */
export function decodeAddress(value) {
  if (value?.length !== 8 || value[1] !== 1) return null;
  return {
    address: masked(value.subarray(4), COOKIE).join('.'),
    port: masked(value.subarray(2, 4), COOKIE).readUInt16BE(0),
  };
}

export const isChannelNumber = (number) => number >= 0x4000 && number <= 0x7fff;

export const encodeChannelData = (channel, data) =>
  Buffer.concat([uint16(channel), uint16(data.length), data]);

export function decodeChannelData(bytes) {
  if (bytes.length < 4 || !isChannelNumber(bytes.readUInt16BE(0))) return null;
  const end = 4 + bytes.readUInt16BE(2);
  return end > bytes.length
    ? null
    : { channel: bytes.readUInt16BE(0), data: bytes.subarray(4, end) };
}
