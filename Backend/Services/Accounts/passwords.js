import { createHash } from 'node:crypto';
import { bcrypt } from './hashing.js';

const COST = 10;

// bcrypt reads only 72 bytes, which is 24 Japanese characters, so it is given a digest.
const digest = (password) => createHash('sha256').update(password).digest('base64');

export const hashPassword = (password) => bcrypt.hash(digest(password), COST);

/** Refuses further guesses at an account once too many in a row have been wrong. */
export async function passwordMatches({ limits }, user, password) {
  await limits.spend('wrongPasswordsByAccount', user.id);
  const matches = await bcrypt.compare(digest(password), user.passwordHash);
  if (matches) await limits.forgive('wrongPasswordsByAccount', user.id);
  return matches;
}
