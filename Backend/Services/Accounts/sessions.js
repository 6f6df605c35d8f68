import { createSecretKey, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { Refusal } from '#shared/errors.js';
import { DAY, SECOND } from '#shared/time.js';
import User from '../../Models/User.js';
import { createReadCache } from '../../utils/database/readCache.js';
import { announce, onInvalidation } from '../../utils/database/invalidations.js';
import { atomically } from '../../utils/database/transactions.js';

const TOKEN_LIFETIME = 180 * DAY;
const MAX_SESSIONS = 20;
const CACHED_TOKENS = 20_000;

/** Given a string, jsonwebtoken first tries it as a PEM key, which costs more than the signature. */
const keyOf = ({ tokenSecret }) => createSecretKey(tokenSecret, 'utf8');

/** Spares each call a signature check and a read. 'account' invalidations keep it true. */
export function createAccountCache() {
  const { get, read, drop } = createReadCache((userId) =>
    User.findById(userId, 'nickname roles notifications sessionIds').exec(),
  );
  onInvalidation('account', ({ userId }) => drop(userId));
  return { claims: new LRUCache({ max: CACHED_TOKENS }), get, read };
}

/** Changes a user record, and has every cache and open socket take notice. */
export const changeAccount = (userId, update) =>
  atomically(async () => {
    const user = await User.change({ _id: userId, deleted: false }, update);
    // A change that was on its way while the account was deleted must not bring anything back.
    if (!user) throw new Refusal('unauthenticated');
    await announce('account', { userId });
    return user;
  });

/** The update that signs an account out everywhere. Suspension and deletion must include it. */
export const NO_SESSIONS = { sessionIds: [], pushToken: null };

/** The update that gives an account another password. */
export const newPasswordUpdate = (passwordHash, resetMark = null) => ({
  ...NO_SESSIONS,
  passwordHash,
  resetMark,
  $inc: { passwordVersion: 1 },
});

/** A new token for the user, or null if the password or standing changed since it was read. */
export async function openSession({ config, clock }, user) {
  const sid = randomUUID();
  const opened = await atomically(async () => {
    const { matchedCount } = await User.updateOne(
      { _id: user.id, passwordHash: user.passwordHash, suspended: false, deleted: false },
      { $push: { sessionIds: { $each: [sid], $slice: -MAX_SESSIONS } } },
    );
    if (user.sessionIds.length >= MAX_SESSIONS) await announce('account', { userId: user.id });
    return matchedCount > 0;
  });
  const iat = Math.floor(clock.now() / SECOND);
  const claims = { sub: user.id, sid, pwv: user.passwordVersion, iat };
  return opened ? jwt.sign(claims, keyOf(config), { expiresIn: TOKEN_LIFETIME / SECOND }) : null;
}

export const closeSession = ({ id, sessionId }) =>
  atomically(async () => {
    await changeAccount(id, { $pull: { sessionIds: sessionId } });
    await User.updateOne({ _id: id, pushSessionId: sessionId }, { pushToken: null });
  });

function readClaims({ config, accounts }, token) {
  let claims = accounts.claims.get(token);
  if (claims) return claims;
  try {
    claims = jwt.verify(token, keyOf(config), {
      algorithms: ['HS256'],
      ignoreExpiration: true,
    });
  } catch {
    throw new Refusal('unauthenticated');
  }
  accounts.claims.set(token, claims);
  return claims;
}

/** Who a token belongs to: the `actor` that services are given. */
export async function authenticate(context, token) {
  const { sub, sid, exp } = readClaims(context, token);
  // Checked here, because claims are cached and the clock is injected.
  if (context.clock.now() >= exp * SECOND) throw new Refusal('unauthenticated');

  const knows = (account) => account?.sessionIds.includes(sid);
  let account = await context.accounts.get(sub);
  if (!knows(account)) account = await context.accounts.read(sub);
  if (!knows(account)) throw new Refusal('unauthenticated');
  return { id: sub, sessionId: sid, nickname: account.nickname, roles: account.roles };
}
