import { Refusal } from '#shared/errors.js';
import { authenticate } from '../Services/Accounts/sessions.js';

/** The levels of access that need a token, each with why an actor would not have it. */
const LEVELS = {
  account: () => null,
  member: (actor) => (actor.nickname ? null : 'nickname_required'),
  operator: (actor) => (actor.roles.includes('operator') ? null : 'forbidden'),
};

export const bearerToken = (headers) => /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];

/** The token's owner, if they have the level of access. The routes and the socket both ask here. */
export async function admit(context, { token, level, address }) {
  const actor = await authenticate(context, typeof token === 'string' ? token : '').catch(
    async (error) => {
      if (error instanceof Refusal) await context.limits.spend('refusedTokensByAddress', address);
      throw error;
    },
  );
  const problem = LEVELS[level](actor);
  if (problem) throw new Refusal(problem);
  return actor;
}
