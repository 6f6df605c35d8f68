// `npm run screenshots`: draws the README's pictures from the demo's data, at a fixed time.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createTestClock } from '../Backend/tests/support/testClock.js';
import { startTestServer } from '../Backend/tests/support/testServer.js';
import { projectRoot } from '../Backend/utils/startup/paths.js';
import { signedInStorage } from '../e2e/support/signIn.js';
import { buildWebIfStale } from './buildWeb.js';
import { seedDemo } from './demo/seedDemo.js';
import { launchBrowser } from './lib/browser.js';
import { runToEnd } from './lib/entryPoint.js';

const FOLDER = path.join(projectRoot, 'docs/screenshots');
/** Tuesday 9 February 2027, 19:51 in Japan. */
const NOW = '2027-02-09T10:51:00Z';
const PHONE = { width: 390, height: 800 };
const DESKTOP = { width: 1200, height: 760 };
const SCALE = 1.5;
const GAP = 24;

const visible = (page, words) => page.getByText(words).filter({ visible: true }).first().waitFor();

const phoneScreens = ({ asker, chatRequestId, bookingSoonId }) =>
  [
    {
      address: 'search?schoolId=tokyo-kaisei',
      locale: 'ja-JP',
      colorScheme: 'dark',
      prepare: (page) => visible(page, 'けやき（見本）'),
    },
    {
      address: `chats/${chatRequestId}`,
      locale: 'ja-JP',
      colorScheme: 'light',
      prepare: (page) => visible(page, 'からの候補'),
    },
    {
      address: `chats/${chatRequestId}`,
      locale: 'en-GB',
      colorScheme: 'dark',
      async prepare(page) {
        await page.getByRole('button', { name: 'Another time' }).click();
        for (const name of [/^20:00/, /^21:30/]) await page.getByRole('checkbox', { name }).click();
      },
    },
    {
      address: `bookings/${bookingSoonId}`,
      locale: 'en-GB',
      colorScheme: 'light',
      prepare: (page) => visible(page, 'Start talk'),
    },
  ].map((screen) => ({ ...screen, person: asker, viewport: PHONE, deviceScaleFactor: SCALE }));

const verificationScreen = ({ operator, pendingChildId }) => ({
  person: operator,
  address: `operator/review/${pendingChildId}`,
  locale: 'en-GB',
  colorScheme: 'light',
  viewport: DESKTOP,
  async prepare(page) {
    await page.getByRole('checkbox').first().click();
    await page.getByRole('checkbox').nth(1).click();
  },
});

async function capture(browser, origin, { person, address, prepare, ...options }) {
  const context = await browser.newContext({
    ...options,
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin, localStorage: signedInStorage(person) }] },
  });
  const page = await context.newPage();
  await page.goto(`${origin}/app/${address}`);
  await prepare(page);
  await page.mouse.move(0, 0);
  await page.waitForLoadState('networkidle');
  const picture = await page.screenshot({ animations: 'disabled' });
  await context.close();
  return picture;
}

/** The phones side by side, with rounded corners, on nothing. */
async function strip(pictures) {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const outline = (style) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="32" ${style}/></svg>`,
    );
  const frame = [
    { input: outline(''), blend: 'dest-in' },
    { input: outline('fill="none" stroke="#8892a4" stroke-width="2"') },
  ];
  const phones = await Promise.all(pictures.map((one) => sharp(one).composite(frame).toBuffer()));
  const whole = { width: phones.length * (width + GAP) - GAP, height };
  return sharp({ create: { ...whole, channels: 4, background: '#0000' } }).composite(
    phones.map((input, place) => ({ input, left: place * (width + GAP), top: 0 })),
  );
}

async function save(image, name) {
  const file = path.join(FOLDER, name);
  const { size } = await image.png({ palette: true, dither: 0 }).toFile(file);
  console.log(`${path.relative(projectRoot, file)} (${Math.round(size / 1024)} KB)`);
}

await runToEnd(async () => {
  await buildWebIfStale();
  await mkdir(FOLDER, { recursive: true });
  const server = await startTestServer({ clock: createTestClock({ start: NOW }) });
  let browser;
  try {
    const demo = await seedDemo(server.context);
    browser = await launchBrowser();
    const shoot = (screen) => capture(browser, server.url, screen);
    // In turn, since opening the thread changes the unread count that Search shows.
    const phones = [];
    for (const screen of phoneScreens(demo)) phones.push(await shoot(screen));
    await save(await strip(phones), 'phones.png');
    await save(sharp(await shoot(verificationScreen(demo))), 'review.png');
  } finally {
    await browser?.close();
    await server.stop();
  }
});
