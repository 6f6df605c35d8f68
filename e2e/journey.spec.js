import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MINUTE, toMs } from '#shared/time.js';
import Booking from '../Backend/Models/Booking.js';
import { sampleJpeg } from '../Backend/tests/support/proofs.js';
import { expect } from './support/fixtures.js';
import { button, tab } from './support/locators.js';
import { chooseProof, fillChild, tickAll } from './support/proofForms.js';
import { signIn } from './support/signIn.js';
import { chooseTimes, conversation, goBack, proposal, write } from './support/threads.js';
import { expectToHearEachOther, talkFor, test } from './support/voice.js';

const SHARER = 'Hinata’s mum';
const ASKER = 'Sota’s dad';
const QUESTION = 'What did they ask at the interview?';
const REVIEW = 'Clear, kind and very practical.';

const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });
const row = (page, name) => page.getByRole('button', { name: new RegExp(name) });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function join(page, email, role, nickname) {
  await signIn(page, { email });
  await page.getByRole('radio', { name: new RegExp(role) }).click();
  await page.getByLabel('Nickname').fill(nickname);
  await button(page, 'Continue').click();
}

const operatorCommand = (server, ...words) =>
  promisify(execFile)('npm', ['run', 'operator', '--', ...words], {
    env: { ...process.env, DATA_DIR: server.context.config.dataDir, MONGO_URI: '', REDIS_URL: '' },
  });

test('the whole journey: find a sharer, arrange a time, talk and rate', async ({
  server,
  openApp,
  openCaller,
}) => {
  test.slow();
  const sharer = await openCaller(null, 'sharer', { path: '/' });
  const asker = await openCaller(null, 'asker', { path: '/' });
  const desk = await openApp(null, { path: '/', viewport: { width: 1280, height: 800 } });

  await test.step('a sharer makes a profile and registers a child', async () => {
    await join(sharer, 'sharer@example.com', 'Sharer', SHARER);
    await textbox(sharer, 'Introduction').fill('Ask me anything about the exam.');
    await sharer.getByRole('checkbox', { name: 'Interview' }).click();
    await sharer.getByRole('checkbox', { name: 'Fri 20:00–21:00' }).click();
    await button(sharer, 'Save and continue').click();
    await fillChild(sharer, '渋幕', '渋谷教育学園幕張中学校');
    await chooseProof(sharer, await sampleJpeg());
    await button(sharer, 'Submit for review').click();
    await expect(shown(sharer, 'Under review')).toBeVisible();
    await button(sharer, 'Done').click();
  });

  await test.step('an operator is made by command, and approves the proof', async () => {
    await join(desk, 'operator@example.com', 'Asker', 'Front desk');
    await expect(tab(desk, 'Search')).toBeVisible();
    await operatorCommand(server, 'grant', 'operator@example.com');
    await desk.reload();
    await tab(desk, 'Profile').click();
    await desk.getByRole('radio', { name: 'Operator' }).click();
    await tab(desk, 'Review').click();
    await row(desk, SHARER).click();
    await tickAll(desk);
    await button(desk, 'Approve').click();
    await expect(desk.getByText('Nothing to review')).toBeVisible();
  });

  await test.step('an asker finds the sharer and sends a request', async () => {
    await join(asker, 'asker@example.com', 'Asker', ASKER);
    await textbox(asker, 'Search for a school').fill('shibumaku');
    await row(asker, '渋谷教育学園幕張中学校 · Chiba').click();
    await row(asker, SHARER).click();
    await button(asker, 'Request').click();
    await textbox(asker, 'First message').fill(QUESTION);
    await button(asker, 'Send request').click();
    await expect(conversation(asker)).toContainText(QUESTION);
  });

  await test.step('they chat and agree on a time', async () => {
    await tab(sharer, 'Requests').click();
    await expect(shown(sharer, QUESTION)).toBeVisible();
    await button(sharer, 'Accept').click();
    await write(sharer, 'Happy to talk about it.');
    await expect(conversation(asker)).toContainText('Happy to talk about it.');

    await button(asker, 'Propose a time').click();
    await chooseTimes(asker, 'Fri 12 Feb', '20:00');
    await button(asker, 'Propose this time').click();
    await button(proposal(sharer, '12 Feb 20:00'), 'Confirm').click();
    await button(asker, 'Scheduled · Fri 12 Feb 20:00').click();
    await goBack(sharer);
    await tab(sharer, 'Bookings').click();
    await row(sharer, `Fri 12 Feb 20:00–20:30 ${ASKER}`).click();
  });

  await test.step('they hear each other for 6 minutes', async () => {
    const booking = await Booking.findOne();
    await server.travel(toMs(booking.startAt) - 5 * MINUTE);
    await Promise.all(
      [asker, sharer].map((page) => button(page, 'Start talk').click({ timeout: 45_000 })),
    );
    await expectToHearEachOther(asker, sharer);
    await talkFor(server, booking.id, 6);
    await button(asker, 'End').click();
    await button(asker, 'End call').click();
  });

  await test.step('the asker rates the call', async () => {
    await asker.getByRole('radio', { name: '5 stars' }).click();
    await asker.getByRole('textbox', { name: 'Comment' }).fill(REVIEW);
    await button(asker, 'Send rating').click();
    await expect(asker.getByText('Thank you for your rating')).toBeVisible();
  });

  await test.step('after a restart, the review, the chat and the honorarium are there', async () => {
    await server.restart();
    await sharer.goto('/app/earnings');
    await expect(shown(sharer, ASKER)).toBeVisible();
    await expect(sharer.getByText('Unpaid', { exact: true }).last()).toBeVisible();

    // On a new device, so that nothing comes from a cache.
    const elsewhere = await openApp(null);
    await signIn(elsewhere, { email: 'asker@example.com' });
    await row(elsewhere, SHARER).click();
    await expect(shown(elsewhere, REVIEW)).toBeVisible();
    await elsewhere.goto('/app/chats');
    await row(elsewhere, SHARER).click();
    await expect(conversation(elsewhere)).toContainText('Happy to talk about it.');
  });
});
