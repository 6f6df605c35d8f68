import morgan from 'morgan';
import { Refusal } from '#shared/errors.js';
import { asRefusal } from '../utils/network/asRefusal.js';

export function refuseUnknown() {
  throw new Refusal('not_found');
}

// Without the query, which may hold what someone typed.
morgan.token('path', (request) => request.originalUrl.split('?')[0].slice(0, 200));

/** Only calls that fail are logged, so the others do not pay for it. */
export function logFailures(log) {
  const stream = { write: (line) => log.info(line.trimEnd()) };
  const logger = morgan(':method :path :status', { stream });
  return (error, request, response, next) => logger(request, response, () => next(error));
}

/** Express's own errors, such as JSON that does not parse, carry a 4xx status. */
function fromExpress(error) {
  if (error instanceof Refusal || !(error.status >= 400 && error.status < 500)) return error;
  return error.status === 413
    ? new Refusal('too_large')
    : new Refusal('invalid_input', { fields: {} });
}

/** Every error is answered as `{ error: { code, message, details } }`. */
export const answerErrors = (log) => (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = asRefusal(fromExpress(error), log);
  if (refusal.code === 'rate_limited')
    response.set('Retry-After', refusal.details.retryAfterSeconds);
  response.status(refusal.status).json({ error: refusal });
};
