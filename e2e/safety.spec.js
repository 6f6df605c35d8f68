import { listed, reportPerson, said } from '../Backend/tests/support/safety.js';
import {
  acceptedThread,
  bookedCall,
  createOperator,
  createPerson,
  createSharer,
  expect,
  succeeds,
  test,
} from './support/fixtures.js';
import { button } from './support/locators.js';

/** Presses a button of the confirmation whose title is given. */
const answer = (page, title, name) =>
  button(page.getByRole('dialog', { name: title }), name).click();

test('a block from a thread stops a queued message, and is undone in Profile', async ({
  server,
  openApp,
}) => {
  const asker = await createPerson(server, { nickname: 'Persistent' });
  const { sharer, requestId, booking } = await bookedCall(server, { asker });
  const path = `/app/chats/${requestId}`;
  const blocked = await openApp(asker, { path });
  await expect(
    blocked.getByRole('log').getByText('Could you tell me about the interview?'),
  ).toBeVisible();
  await blocked.context().setOffline(true);
  await blocked.getByPlaceholder('Write a message').fill('Written on the train');
  await button(blocked, 'Send').click();
  await expect(blocked.getByRole('log').getByText('Queued')).toBeVisible();

  const page = await openApp(sharer, { path });
  await button(page, 'Report or block').click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await expect(page.getByText(/upcoming calls are cancelled/)).toBeVisible();
  await answer(page, 'Block Persistent?', 'Block');
  await expect(page.getByRole('log').getByText('This chat was closed')).toBeVisible();
  await expect(page.getByPlaceholder('Write a message')).toBeHidden();

  await blocked.context().setOffline(false);
  await expect(blocked.getByRole('log').getByText('This chat was closed')).toBeVisible();
  await expect(blocked.getByText('Not sent. This chat is read-only.')).toBeVisible();
  await expect(blocked.getByText(/block/i)).toHaveCount(0);
  const messages = await listed(sharer, `/requests/${requestId}/messages`);
  expect(messages.map(({ body }) => body)).not.toContain('Written on the train');
  expect((await succeeds(asker.get(`/bookings/${booking.id}`))).status).toBe('cancelled');

  await page.goto('/app/profile/blocked');
  await button(page, 'Unblock Persistent').click();
  await answer(page, 'Unblock Persistent?', 'Unblock');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('a sharer who is blocked from their page leaves the search', async ({ server, openApp }) => {
  const schoolId = 'tokyo-musashi';
  await createSharer(server, { nickname: 'Unwelcome', schoolId });
  await createSharer(server, { nickname: 'Welcome one', schoolId });
  const page = await openApp(await createPerson(server), {
    path: `/app/search?schoolId=${schoolId}`,
  });
  await page.getByRole('button', { name: /Unwelcome/ }).click();
  await button(page, 'Report or block').click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await answer(page, 'Block Unwelcome?', 'Block');

  await expect(page.getByRole('button', { name: /Welcome one/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Unwelcome/ })).toHaveCount(0);
});

test('a report quotes a message, and the operator suspends and restores', async ({
  server,
  openApp,
}) => {
  const sharer = await createSharer(server, { nickname: 'Salesperson' });
  const { asker, requestId } = await acceptedThread(server, { sharer });
  await said(server, sharer, requestId, 'Our family’s own business');
  await said(server, sharer, requestId, 'Buy my tutoring course');

  const page = await openApp(asker, { path: '/app/profile' });
  await button(page, 'Report a user').click();
  await page.getByRole('button', { name: /^Salesperson/ }).click();
  await page.getByLabel('What happened?').fill('They keep selling things.');
  await page.getByRole('button', { name: /^Quote messages/ }).click();
  await page.getByRole('checkbox', { name: /Buy my tutoring course/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Report a user')).toBeVisible();

  const theirs = await openApp(sharer, { path: '/app/profile' });
  const desk = await openApp(await createOperator(server), {
    path: '/app/operator/reports',
    viewport: { width: 1280, height: 800 },
  });
  const card = desk.getByRole('article', { name: 'Report about Salesperson' });
  await expect(card).toContainText('They keep selling things.');
  await expect(card).toContainText('Buy my tutoring course');
  await expect(card).not.toContainText('own business');
  await button(card, 'Suspend').click();
  await answer(desk, 'Suspend Salesperson?', 'Suspend');
  await expect(card).toContainText('Account suspended · Test operator');

  await page.getByRole('button', { name: 'Your report has been dealt with' }).click();
  const own = page.getByRole('article', { name: 'Report about Salesperson' });
  await expect(own).toContainText('Dealt with');
  await expect(own).not.toContainText(/suspend/i);

  await theirs.getByLabel('Password', { exact: true }).fill(sharer.password);
  await theirs.getByRole('button', { name: /^Sign in/ }).click();
  await expect(theirs.getByText(/This account is suspended/)).toBeVisible();

  await desk.getByRole('radio', { name: 'Suspended' }).click();
  await button(card, 'Restore').click();
  await answer(desk, 'Restore Salesperson?', 'Restore');
  await expect(card).toContainText('Account restored');
  await theirs.getByRole('button', { name: /^Sign in/ }).click();
  await expect(theirs.getByText(sharer.email)).toBeVisible();
});

test('a report names its booking, and the operator awards the honorarium', async ({
  server,
  openApp,
}) => {
  const asker = await createPerson(server, { nickname: 'Absent' });
  const { sharer, booking } = await bookedCall(server, { asker });
  const page = await openApp(sharer, {
    path: `/app/report?userId=${asker.id}&bookingId=${booking.id}`,
  });
  await expect(page.getByRole('checkbox', { name: /about the call on/ })).toBeChecked();
  await page.getByLabel('What happened?').fill('I waited and nobody came.');
  await button(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await succeeds(reportPerson(asker, sharer, { bookingId: booking.id }));
  await server.travel(booking.startAt);

  const desk = await openApp(await createOperator(server), { path: '/app/operator/reports' });
  const cards = desk.getByRole('article', { name: /^Report about (Absent|Test sharer)/ });
  await button(cards.filter({ hasText: 'nobody came' }), 'Award honorarium').click();
  await answer(desk, 'Award ¥3,000 to Test sharer?', 'Award');
  await expect(cards.filter({ hasText: 'Completed' })).toHaveCount(2);
  await expect(button(cards, 'Award honorarium')).toHaveCount(0);
  expect(await listed(sharer, '/payouts')).toMatchObject([{ amount: 3000, status: 'unpaid' }]);
});
