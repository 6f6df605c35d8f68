import { Refusal } from '#shared/errors.js';
import { isDatabaseAway } from '../database/database.js';

/** What a client is told of anything thrown, over HTTP or the socket. Faults are logged. */
export function asRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error)) return new Refusal('unavailable');
  // The frames alone: a database error's message can quote what was being stored.
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  log.error([`${error.name} ${error.codeName ?? error.code ?? ''}`, ...frames].join('\n'));
  return new Refusal('internal');
}
