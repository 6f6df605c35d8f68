/** `code` is the server's, or `offline`, `timeout`, `cancelled` or `unexpected` from this client. */
export class ApiError extends Error {
  constructor(code, { status = 0, details } = {}) {
    super(code);
    Object.assign(this, { name: 'ApiError', code, status, details });
  }
}
