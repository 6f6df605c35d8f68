import { test as base, expect } from '@playwright/test';
import Notice from '../../Backend/Models/Notice.js';
import { createTestClock } from '../../Backend/tests/support/testClock.js';
import { startTestServer } from '../../Backend/tests/support/testServer.js';
import { signedInStorage } from './signIn.js';
import { launchToneBrowsers } from './toneBrowsers.js';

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

/** Runs in the page. */
function store(entries) {
  for (const { name, value } of entries) localStorage.setItem(name, value);
}

// Playwright starts a new worker, at several seconds of CPU, for a file whose worker fixtures
// differ from the last one's. So all of those are here.
export const test = base.extend({
  /** `serverOf(file, settings)` keeps one server running, and replaces it when the file changes. */
  serverOf: [
    async ({ browserName: _name }, use) => {
      let last;
      await use(async (file, settings) => {
        if (last?.file === file) return last.server;
        await last?.server.stop();
        const clock = createTestClock({ running: true });
        last = { file, server: await startTestServer({ clock, settings }) };
        return last.server;
      });
      await last?.server.stop();
    },
    { scope: 'worker' },
  ],

  toneBrowsers: [
    async ({ browserName: _name }, use) => {
      const browsers = await launchToneBrowsers();
      await use(browsers);
      await Promise.all(Object.values(browsers).map((browser) => browser.close()));
    },
    { scope: 'worker' },
  ],

  /** Named as in .env.example. */
  serverSettings: {},

  /** A file's tests share a server, which starts empty. */
  server: [
    async ({ serverOf, serverSettings }, use, { file }) =>
      use(await serverOf(file, serverSettings)),
    { timeout: 120_000 },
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
      const baseURL = `http://127.0.0.1:${server.port}`;
      const context = await browser.newContext({
        baseURL,
        // A service worker would hide the page's requests from `page.route`.
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      await watchForFaults(context, faults);
      const page = await context.newPage();
      // `storageState` would open a second page to do this.
      const storing = await page.addInitScript(store, person ? signedInStorage(person, role) : []);
      await page.goto(path);
      await storing.dispose();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'page errors and policy violations').toEqual([]);
  },
});
