import { test as base, expect } from '@playwright/test';
import Notice from '../../Backend/Models/Notice.js';
import { createTestClock } from '../../Backend/tests/support/testClock.js';
import { startTestServer } from '../../Backend/tests/support/testServer.js';
import { signedInStorage } from './signIn.js';

export * from '../../Backend/tests/support/arranging.js';
export * from '../../Backend/tests/support/clients.js';
export * from '../../Backend/tests/support/people.js';
export { expect };

/** Adds a context's page errors and content security policy violations to `faults`. */
async function watchForFaults(context, faults) {
  context.on('weberror', (event) => faults.push(event.error().stack ?? String(event.error())));
  await context.exposeFunction('reportViolation', (text) => faults.push(text));
  await context.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) =>
      window.reportViolation(`${event.violatedDirective} blocked ${event.blockedURI}`),
    ),
  );
}

export const test = base.extend({
  /** Tests share their worker's server. A file that names its own gets a new, empty one. */
  serverName: ['shared', { scope: 'worker', option: true }],
  /** Named as in .env.example. */
  serverSettings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverName: _name, serverSettings }, use) => {
      const clock = createTestClock({ running: true });
      const server = await startTestServer({ clock, settings: serverSettings });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /**
   * `openApp(person, options)` gives a page in a context of its own, signed in unless `person` is
   * null. `path` is the address, `role` the active role, and `browser` another browser to open it
   * in. Notices from the test's set-up raise no banner, unless `missedNotices` is set. Other
   * options go to the context.
   */
  openApp: async ({ browser: usualBrowser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, settings = {}) => {
      const { path = '/app/', role, browser = usualBrowser, missedNotices, ...options } = settings;
      if (person && !missedNotices) await Notice.updateMany({ userId: person.id }, { seen: true });
      // On `localhost`, going offline would leave a live WebSocket's frames waiting.
      const origin = `http://127.0.0.1:${server.port}`;
      const localStorage = person ? signedInStorage(person, role) : [];
      const context = await browser.newContext({
        baseURL: origin,
        // A service worker would hide the page's requests from `page.route`.
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      await watchForFaults(context, faults);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'page errors and policy violations').toEqual([]);
  },
});
