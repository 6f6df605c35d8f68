import { RATE_LIMITS } from '../../utils/network/rateLimits.js';

/** Uses up a limit, all but `left`, without the thousands of calls that it would take. */
export async function useUp(server, name, who, left = 0) {
  const [allowed] = RATE_LIMITS[name];
  await server.context.limits.forgive(name, who);
  for (let used = left; used < allowed; used += 1) await server.context.limits.spend(name, who);
}
