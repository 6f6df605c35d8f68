/** A browser cannot set headers on a WebSocket. */
export const socketCredentials = (token) => ({ auth: { token } });

/** Calls `listener(key)` when another tab writes to this origin's storage. */
export function onStoredElsewhere(listener) {
  const relay = ({ key }) => listener(key ?? '');
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}
