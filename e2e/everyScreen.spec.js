import { seedDemo } from '../scripts/demo/seedDemo.js';
import { test as base, createSharer, expect } from './support/fixtures.js';
import { button } from './support/locators.js';
import { accessFaults, overflowing } from './support/pageFaults.js';
import { signIn, signInButton } from './support/signIn.js';
import { screenNames, stopsOf, wordsOf } from './support/stops.js';

const test = base.extend({
  demo: [async ({ server }, use) => use(await seedDemo(server.context)), { scope: 'worker' }],
});
test.use({ serverName: 'everyScreen' });
test.describe.configure({ timeout: 240_000 });

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' };
const visible = (locator) => locator.filter({ visible: true }).first();

/** Opens each screen by its link and calls `look(page, stop)`. The three people walk side by side. */
async function walk({ demo, openApp }, { prepare, only = () => true, ...options }, look) {
  const walks = Object.entries(stopsOf(demo)).map(async ([who, stops]) => {
    const page = await openApp(demo[who], { ...SMALL_PHONE, ...options, path: '/health' });
    await prepare?.(page);
    for (const [name, stop] of Object.entries(stops).filter(([, each]) => only(each))) {
      await test.step(name, async () => {
        await page.goto(`/app/${stop.path}`);
        await look(page, stop);
      });
    }
  });
  await Promise.all(walks);
}

/** The screen once it has loaded, and each of its sheets, are fit to be used. */
async function inspect(page, stop, { t, rawKey }) {
  async function check(what, within) {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect.soft(await page.locator('body').innerText(), what).not.toMatch(rawKey);
    expect.soft(await overflowing(page), what).toEqual([]);
    expect.soft(await accessFaults(page, within), what).toEqual([]);
  }
  await expect(loaded(page, stop, t)).toBeVisible();
  await check(stop.path);
  for (const key of stop.sheets ?? []) {
    await visible(page.getByRole('button', { name: t(key) })).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await check(key, '[role=dialog]');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

const loaded = (page, { shows }, t) =>
  visible(page.getByRole('main').getByText(typeof shows === 'string' ? t(shows) : shows));

test('the walk knows every screen of the navigator', ({ demo }) => {
  const walked = Object.values(stopsOf(demo)).flatMap(Object.keys);
  expect(walked.sort()).toEqual(screenNames().sort());
});

test('every screen, in Japanese and dark', async ({ demo, openApp }) => {
  const words = await wordsOf('ja');
  await walk({ demo, openApp }, { locale: 'ja-JP', colorScheme: 'dark' }, (page, stop) =>
    inspect(page, stop, words),
  );
});

test('every screen, in English and light, and then a reload and Back', async ({
  demo,
  openApp,
}) => {
  const words = await wordsOf('en');
  await walk({ demo, openApp }, { colorScheme: 'light' }, async (page, stop) => {
    await inspect(page, stop, words);
    await page.reload();
    await expect(loaded(page, stop, words.t)).toBeVisible();
    expect(new URL(page.url()).pathname).toBe(`/app/${stop.path}`);
    const tab = page.getByRole('tab', { selected: true });
    if (!(await tab.isVisible())) await button(page, 'Back').click();
    await expect(tab).toBeVisible();
  });
});

test('Sign-in and Role Choice, which come before the navigator', async ({ openApp }) => {
  const page = await openApp(null, SMALL_PHONE);
  const faults = async () => [...(await overflowing(page)), ...(await accessFaults(page))];
  await expect(signInButton(page)).toBeVisible();
  expect(await faults()).toEqual([]);
  await signIn(page, { email: 'first.visit@example.com' });
  await expect(page.getByRole('textbox', { name: 'Nickname' })).toBeVisible();
  expect(await faults()).toEqual([]);
});

const UNAVAILABLE = { status: 503, json: { error: { code: 'unavailable' } } };
const FAULTS = {
  'the server answers 503': { fail: (route) => route.fulfill(UNAVAILABLE), says: /unavailable/ },
  'the server is out of reach': { fail: (route) => route.abort(), says: 'You are offline' },
};

for (const [fault, { fail, says }] of Object.entries(FAULTS)) {
  test(`while ${fault}, each screen says so, and Retry loads it`, async ({ demo, openApp }) => {
    const { t } = await wordsOf('en');
    const mended = new Set();
    async function prepare(page) {
      await page.routeWebSocket(/./, (socket) => socket.close());
      await page.route(/./, (route) => {
        const isApi = ['xhr', 'fetch'].includes(route.request().resourceType());
        return isApi && !mended.has(page) ? fail(route) : route.continue();
      });
      // What an earlier screen stored would be shown in place of the fault.
      await page.addInitScript(
        (ids) => {
          for (const id of ids) localStorage.removeItem(`account:${id}:cache`);
        },
        [demo.asker.id, demo.sharer.id],
      );
    }
    await walk({ demo, openApp }, { prepare, only: ({ local }) => !local }, async (page, stop) => {
      await expect(visible(page.getByText(says))).toBeVisible();
      const retry = visible(button(page, 'Retry'));
      // Mended as the press begins, since the app would otherwise find the server by itself.
      await retry.hover();
      await page.mouse.down();
      mended.add(page);
      await page.mouse.up();
      await expect(loaded(page, stop, t)).toBeVisible();
      mended.delete(page);
    });
  });
}

test('a link to a record that does not exist says so, and leads back', async ({
  demo,
  openApp,
}) => {
  const gone = '0'.repeat(24);
  const page = await openApp(demo.operator, { path: '/health' });
  const links = ['chats/', 'bookings/', 'profile/child/', 'operator/review/', 'report?userId='];
  for (const link of [...links.map((start) => start + gone), 'chats/mistyped']) {
    await page.goto(`/app/${link}`);
    await expect(page.getByRole('heading', { name: 'This could not be found' })).toBeVisible();
    await button(page, 'Go back').click();
    await expect(page.getByRole('tab', { selected: true })).toBeVisible();
  }
});

test('the widest nickname wraps inside its row', async ({ server, demo, openApp }) => {
  const { id, user } = await createSharer(server, { nickname: 'W'.repeat(20) });
  const page = await openApp(demo.asker, { ...SMALL_PHONE, path: `/app/report?userId=${id}` });
  await expect(page.getByText(user.nickname)).toBeVisible();
  expect(await overflowing(page)).toEqual([]);
});
