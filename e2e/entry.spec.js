import { randomUUID } from 'node:crypto';
import { createPerson, expect, succeeds, test } from './support/fixtures.js';
import { tab } from './support/locators.js';
import { signIn, signInButton } from './support/signIn.js';

const newAddress = () => `${randomUUID()}@example.com`;

test('a newcomer mends a mistyped address, joins as a sharer and stays signed in', async ({
  openApp,
}) => {
  const page = await openApp(null, { path: '/' });
  const typo = newAddress();
  await signIn(page, { email: typo });
  await expect(page.getByText(typo)).toBeVisible();
  await page.getByRole('button', { name: 'Use another address' }).click();

  await signIn(page, { email: newAddress() });
  await page.getByRole('radio', { name: /Sharer/ }).click();
  await page.getByLabel('Nickname').fill('Hinata’s mum');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page).toHaveURL('/app/profile/sharer');

  await page.reload();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab')).toHaveCount(5);
  await expect(tab(page, 'Earnings')).toBeVisible();
});

test('a link waits through a wrong password and sign-in', async ({ server, openApp }) => {
  const person = await createPerson(server);
  const page = await openApp(null, { path: '/app/bookings' });
  await signIn(page, { email: person.email, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('That password is not right.');
  await signIn(page, person);
  await expect(tab(page, 'Bookings')).toHaveAttribute('aria-selected', 'true');

  await tab(page, 'Chats').click();
  await expect(page).toHaveURL('/app/chats');
  await page.goBack();
  await expect(tab(page, 'Bookings')).toHaveAttribute('aria-selected', 'true');
});

test('a refused token returns to Sign-in, and then to the same screen', async ({
  server,
  openApp,
}) => {
  const person = await createPerson(server);
  await succeeds(person.delete('/auth/session'));
  const page = await openApp(person, { path: '/app/chats' });
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue(person.email);

  await signIn(page, person);
  await expect(tab(page, 'Chats')).toHaveAttribute('aria-selected', 'true');
});

test('a link to another role’s tab switches to it, if the role is theirs', async ({
  server,
  openApp,
}) => {
  const person = await createPerson(server, { roles: ['asker', 'sharer'] });
  const page = await openApp(person, { path: '/app/earnings', role: 'asker', locale: 'ja-JP' });
  await expect(tab(page, '謝礼')).toHaveAttribute('aria-selected', 'true');
  await expect(tab(page, 'さがす')).toHaveCount(0);

  await page.goto('/app/operator/payouts');
  await expect(tab(page, 'リクエスト')).toHaveAttribute('aria-selected', 'true');
});

test('signing in offline says so, and works once the connection is back', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(signInButton(page)).toBeVisible();
  await page.context().setOffline(true);
  await signIn(page, { email: newAddress() });
  await expect(page.getByRole('alert')).toContainText('This needs a connection.');

  const reached = page.waitForResponse('**/health');
  await page.context().setOffline(false);
  await reached;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});
