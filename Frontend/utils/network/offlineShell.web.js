import { logFailure } from '../state/deviceLog';

/** Lets the page be reloaded in a tunnel. Browsers allow it on HTTPS and on loopback only. */
export function keepShell() {
  // Without the worker, as under `expo start`, the app works as long as the page stays open.
  navigator.serviceWorker?.register('/shellWorker.js').catch(logFailure('storage', 'keep shell'));
}
