import { createHash } from 'node:crypto';
import { bcrypt } from './hashing.js';

const COST = 10;

// bcrypt reads only 72 bytes, which is 24 Japanese characters, so it is given a digest.
const digest = (password) => createHash('sha256').update(password).digest('base64');

export const hashPassword = (password) => bcrypt.hash(digest(password), COST);

export const passwordMatches = (user, password) =>
  bcrypt.compare(digest(password), user.passwordHash);
