import { createHmac } from 'node:crypto';

const USERNAME = /^(\d{1,12}):([^:]+):([^:]+)$/;

export const relayPassword = (secret, username) =>
  createHmac('sha1', secret).update(username).digest('base64');

/** coturn's time-limited credentials (`use-auth-secret`), which the built-in relay takes too. */
export function relayCredentials({ secret, room, userId, expiresAt }) {
  const expirySeconds = Math.ceil(new Date(expiresAt).getTime() / 1000);
  const username = `${expirySeconds}:${encodeURIComponent(room)}:${userId}`;
  return { username, credential: relayPassword(secret, username) };
}

/** Whose credentials these are, or null if the name is not of our making. */
export function readRelayUsername(username) {
  const [, expirySeconds, room, userId] = USERNAME.exec(username) ?? [];
  return room ? { expiresAt: expirySeconds * 1000, room, userId } : null;
}
