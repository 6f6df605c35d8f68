/** A browser cannot set headers on a WebSocket. */
export const socketCredentials = (token) => ({ auth: { token } });
