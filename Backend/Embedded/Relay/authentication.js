import { createHmac, randomBytes } from 'node:crypto';
import { readRelayUsername, relayPassword } from '../../utils/network/relayCredentials.js';
import { Attribute, longTermKey, Refusal } from './stun.js';

const REALM = 'advice';
const NONCE_PERIOD_MS = 3_600_000;

/** Checks signed requests. Nonces are derived, so a stranger's datagram costs no memory. */
export function createAuthentication({ secret, elapsed }) {
  const nonceKey = randomBytes(16);

  function nonceFor({ address, port }) {
    const period = Math.floor(elapsed() / NONCE_PERIOD_MS);
    const hmac = createHmac('sha256', nonceKey).update(`${period} ${address} ${port}`);
    return Buffer.from(hmac.digest('hex').slice(0, 16));
  }

  return {
    challenge: (client) => [
      [Attribute.realm, Buffer.from(REALM)],
      [Attribute.nonce, nonceFor(client)],
    ],

    /** Gives `{ caller }` for a good signature, and else `{ refusal }` with TURN's error code. */
    identify(message, client) {
      const username = message.attributes.get(Attribute.username)?.toString() ?? '';
      const holder = readRelayUsername(username);
      if (!holder) return { refusal: Refusal.unauthorized };
      const key = longTermKey(username, REALM, relayPassword(secret, username));
      if (!message.isSignedWith(key)) return { refusal: Refusal.unauthorized };
      if (!message.attributes.get(Attribute.nonce)?.equals(nonceFor(client))) {
        return { refusal: Refusal.staleNonce };
      }
      return { caller: { ...holder, username, key } };
    },
  };
}
