/** `code` is the server's, or `offline`, `timeout`, `cancelled` or `unexpected` from this client. */
export class ApiError extends Error {
  constructor(code, { status = 0, details } = {}) {
    super(code);
    Object.assign(this, { name: 'ApiError', code, status, details });
  }
}

/** Whether the server gave no verdict, so that what was sent may or may not have been done. */
export const isUnanswered = ({ code, status }) =>
  ['timeout', 'offline', 'unexpected'].includes(code) || status >= 500;
