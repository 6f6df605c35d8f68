import { Refusal } from '#shared/errors.js';
import { asRefusal } from '../utils/asRefusal.js';

export function refuseUnknown() {
  throw new Refusal('not_found');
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
