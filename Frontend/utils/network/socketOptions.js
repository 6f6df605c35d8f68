/**
 * A socket is used for one connection only. Socket.IO's own reconnection would replay the old
 * token and the events that it had buffered, and it stops for good once the server says goodbye.
 */
export const SOCKET_OPTIONS = { transports: ['websocket'], reconnection: false, forceNew: true };
