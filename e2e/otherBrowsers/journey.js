// Run by `npm test -- browsers`. It leaves pictures in test-results/.
import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { slotIn } from '../../Backend/tests/support/arranging.js';
import { connect, eventually, succeeds } from '../../Backend/tests/support/clients.js';
import { createSharer } from '../../Backend/tests/support/people.js';
import { createTestClock } from '../../Backend/tests/support/testClock.js';
import { startTestServer } from '../../Backend/tests/support/testServer.js';
import { projectRoot } from '../../Backend/utils/startup/paths.js';
import { buildWebIfStale } from '../../scripts/buildWeb.js';
import { DRIVERS } from './drivers.js';
import { pageOf } from './page.js';

const PICTURES = path.join(projectRoot, 'test-results', 'browsers');
const FIELD = /^Message$/;
const OFFLINE_TEXT = 'written\nin a\nlong\ntunnel';

await Promise.all([buildWebIfStale(), mkdir(PICTURES, { recursive: true })]);
const server = await startTestServer({ clock: createTestClock({ running: true }) });
after(() => server.stop());

for (const [browser, openDriver] of Object.entries(DRIVERS)) {
  test(`${browser}: from sign-in to a confirmed booking and an offline message`, async (t) => {
    const nickname = `Mum on ${browser}`;
    const sharer = await createSharer(server, { nickname });
    const driver = await openDriver();
    const page = pageOf(driver);
    const picture = async (name) =>
      writeFile(path.join(PICTURES, `${browser}-${name}.png`), await driver.picture(), 'base64');
    t.after(() => picture('end').finally(driver.stop));

    await page.goto(server.url);
    await page.type(/^E-mail address$/, `${browser.toLowerCase()}@example.com`);
    await page.type(/^Password$/, 'correct horse');
    await picture('sign-in');
    await page.press(/^Sign in$/);
    await page.press(/Asker/);
    await page.type(/^Nickname$/, 'sample dad');
    await page.press(/^Continue$/);

    await page.find(new RegExp(nickname));
    await picture('search');
    await page.press(new RegExp(nickname));
    await page.press(/^Request$/);
    await page.type(/^First message$/, 'what did they ask at the interview');
    await picture('request');
    await page.press(/^Send request$/);
    const requestId = await page.waitFor(() => location.pathname.match(/chats\/(\w+)/)?.[1]);

    await succeeds(sharer.post(`/requests/${requestId}/accept`));
    await page.press(/^Propose a time$/);
    await page.find(/^\d\d:\d\d/);
    await picture('picker');
    await page.press(/^Close$/);
    await (await connect(server, sharer)).propose(requestId, slotIn(server, 2));
    await page.press(/^Confirm$/);
    await page.shows('Scheduled · Wed 3 Feb 20:00');

    await page.waitFor(() => Boolean(navigator.serviceWorker.controller));
    await server.restart(async () => {
      const { height } = await page.find(FIELD);
      await page.type(FIELD, OFFLINE_TEXT);
      assert.ok((await page.find(FIELD)).height > height + 60, 'the composer grows with its text');
      await picture('composer');
      await page.press(/^Send$/);
      await page.shows('Queued');
      assert.equal((await page.find(FIELD)).height, height);
      assert.deepEqual(await page.faults(), []);

      await page.goto(`${server.url}/app/chats/${requestId}`);
      await page.shows('Queued');
    });
    await page.waitFor(() => !document.body.innerText.includes('Queued'));
    await page.shows(OFFLINE_TEXT);
    await eventually(async () => {
      const { items } = await succeeds(sharer.get(`/requests/${requestId}/messages`));
      return items.filter(({ body }) => body === OFFLINE_TEXT).length === 1;
    });
    assert.deepEqual(await page.faults(), []);
  });
}
