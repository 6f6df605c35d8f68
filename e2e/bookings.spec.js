import { readFile } from 'node:fs/promises';
import { DAY, MINUTE, SECOND, toMs } from '#shared/time.js';
import Payout from '../Backend/Models/Payout.js';
import { TEST_START } from '../Backend/tests/support/testClock.js';
import {
  acceptedThread,
  bookedCall,
  createSharer,
  expect,
  slotIn,
  test,
} from './support/fixtures.js';
import { button } from './support/locators.js';
import { chooseTimes, composer, conversation, goBack, proposal } from './support/threads.js';

test.beforeEach(({ server }) => server.clock.set(TEST_START));

/** Opens a booking on a device whose clock is `out` from the server's. Gives a way to pass time. */
async function openBooking({ server, openApp }, person, booking, out = 0) {
  const page = await openApp(person, { path: '/app/bookings' });
  await page.clock.setSystemTime(server.clock.now() + out);
  await page.goto(`/app/bookings/${booking.id}`);
  async function passTo(instant) {
    await server.travel(instant);
    await page.clock.setSystemTime(server.clock.now() + out);
  }
  return { page, passTo };
}

async function downloadCalendar(page, name = 'Add to calendar') {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await download.path(), 'utf8');
}

const CLOCKS = {
  'Acceptance 7: Start talk is enabled from 10 minutes before the start': 0,
  'a phone 20 minutes fast counts down by the server’s time': 20 * MINUTE,
};

for (const [title, out] of Object.entries(CLOCKS)) {
  test(title, async ({ server, openApp }) => {
    const { asker, booking } = await bookedCall(server);
    const start = toMs(booking.startAt);
    await server.travel(start - 30 * MINUTE);
    const { page, passTo } = await openBooking({ server, openApp }, asker, booking, out);
    await expect(page.getByRole('timer')).toHaveText(/^29:\d\d$/);
    await expect(button(page, 'Start talk')).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Cancel booking' })).toHaveCount(0);
    await expect(button(page, 'Report to the operator')).toBeVisible();

    await passTo(start - 11 * MINUTE);
    await expect(page.getByRole('timer')).toHaveText(/^10:\d\d$/);
    await expect(button(page, 'Start talk')).toBeDisabled();
    await passTo(start - 10 * MINUTE);
    await expect(button(page, 'Start talk')).toBeEnabled();
    await expect(page.getByRole('timer')).toHaveText(/^(10:00|09:\d\d)$/);
  });
}

test('a link to a call that is days away says when it opens', async ({ server, openApp }) => {
  const { asker, booking } = await bookedCall(server);
  const page = await openApp(asker, { path: `/app/bookings/${booking.id}/call` });
  await expect(page.getByText(/^Opens Wed 3 Feb 19:50/)).toBeVisible();
  await expect(page.getByText(/You can join until/)).toHaveCount(0);
});

test('Acceptance 9: a window that passes with nobody is a no-show, with no payout', async ({
  server,
  openApp,
}) => {
  const { sharer, booking } = await bookedCall(server);
  const closes = toMs(booking.startAt) + 15 * MINUTE;
  await server.travel(closes - 2 * MINUTE);
  const { page, passTo } = await openBooking({ server, openApp }, sharer, booking);
  await expect(page.getByText('Time left to join')).toBeVisible();

  await passTo(closes + SECOND);
  await expect(page.getByText('Nobody joined in time.')).toBeVisible();
  await expect(button(page, 'Start talk')).toHaveCount(0);
  expect(await Payout.countDocuments({ bookingId: booking.id })).toBe(0);

  await goBack(page);
  await page.getByRole('radio', { name: 'Past' }).click();
  await page.getByRole('button', { name: /Wed 3 Feb 20:00–20:30.*No-show/ }).click();
  await button(page, 'Open chat').click();
  await expect(conversation(page)).toContainText('The call on Wed 3 Feb 20:00 did not take place');
  await expect(button(page, 'Propose a time')).toBeVisible();

  await passTo(closes + 7 * DAY);
  await page.reload();
  await expect(page.getByText('This chat is read-only.')).toBeVisible();
  await expect(composer(page)).toHaveCount(0);
  await expect(conversation(page).getByText(/^\w+ \d Feb$/)).toHaveText(['Mon 1 Feb', 'Wed 3 Feb']);
});

test('a booking is moved in one step, then cancelled', async ({ server, openApp }) => {
  const { asker, sharer, requestId, booking } = await bookedCall(server, {
    slotAt: slotIn(server, 2),
  });
  const asking = await openApp(asker, { path: `/app/bookings/${booking.id}` });
  const sharing = await openApp(sharer, { path: `/app/chats/${requestId}` });
  expect(await downloadCalendar(asking)).toContain('DTSTART:20270203T110000Z');

  await button(asking, 'Change time').click();
  await expect(asking.getByRole('checkbox', { name: '20:00 Booked now' })).toBeDisabled();
  await chooseTimes(asking, 'Thu 4 Feb', '21:00');
  await button(asking, 'Propose this time').click();
  const card = proposal(sharing, '4 Feb 21:00');
  await expect(conversation(sharing)).toContainText(
    'Confirming moves the call from Wed 3 Feb 20:00.',
  );
  await expect(button(sharing, 'Scheduled · Wed 3 Feb 20:00')).toBeVisible();
  await button(card, 'Confirm').click();
  await expect(conversation(asking)).toContainText('Moved to Thu 4 Feb 21:00');
  await expect(card).toContainText('Confirmed');
  expect(await downloadCalendar(sharing)).toContain('DTSTART:20270204T120000Z');
  const outdated = (page) => page.getByRole('main').getByText('your calendar may still show');
  await expect(outdated(asking)).toContainText('Wed 3 Feb 20:00');
  expect(await downloadCalendar(asking, 'Add the new time')).toContain('DTSTART:20270204T120000Z');
  await button(asking, 'Deleted it').click();
  await expect(outdated(asking)).toHaveCount(0);

  await button(asking, 'Scheduled · Thu 4 Feb 21:00').click();
  await expect(asking).toHaveURL(new RegExp(booking.id));
  await asking
    .getByRole('button', { name: 'Cancel booking Possible until Thu 4 Feb 20:00' })
    .click();
  await button(asking, 'Cancel booking').click();
  await expect(asking.getByText('You cancelled this call.')).toBeVisible();
  await expect(sharing.getByText('Cancelled · Thu 4 Feb 21:00')).toBeVisible();
  await expect(conversation(sharing)).toContainText(
    'Test asker cancelled the call on Thu 4 Feb 21:00',
  );
  await sharing.reload();
  await expect(outdated(sharing)).toContainText('Thu 4 Feb 21:00');
  expect(await downloadCalendar(sharing, 'Download the cancellation')).toContain(
    'STATUS:CANCELLED',
  );
});

test('Tokyo, Singapore and New York see one instant, across New York’s change of 14 March', async ({
  server,
  openApp,
}) => {
  server.clock.set('2027-03-08T01:00:00Z');
  const availability = [{ weekday: 6, start: '10:00', end: '11:00' }];
  const made = await acceptedThread(server, {
    sharer: await createSharer(server, { availability }),
  });
  const path = `/app/chats/${made.requestId}`;
  const newYork = await openApp(made.asker, { path, timezoneId: 'America/New_York' });
  const singapore = await openApp(made.sharer, { path, timezoneId: 'Asia/Singapore' });
  const tokyo = await openApp(made.sharer, { path, locale: 'ja-JP' });

  await button(newYork, 'Propose a time').click();
  await expect(newYork.getByText('30 minutes · shown in New York time')).toBeVisible();
  await newYork.getByRole('radio', { name: 'Sun 14 Mar' }).click();
  await button(newYork, 'Pick another time…').click();
  const hours = newYork.getByRole('radiogroup', { name: 'Hour' });
  await expect(hours.getByRole('radio', { disabled: true })).toHaveText(['02']);
  await button(newYork.getByRole('dialog'), 'Back').click();
  await chooseTimes(newYork, 'Fri 12 Mar', '20:00 Sat 10:00 in Japan');
  await chooseTimes(newYork, 'Fri 19 Mar', '21:00 Sat 10:00 in Japan');
  await button(newYork, 'Propose 2 times').click();

  await expect(proposal(newYork, '12 Mar 20:00')).toContainText(
    'Friday · Sat 13 Mar 10:00 Japan time',
  );
  await expect(proposal(newYork, '19 Mar 21:00')).toContainText(
    'Friday · Sat 20 Mar 10:00 Japan time',
  );
  await expect(proposal(singapore, '13 Mar 09:00')).toContainText('Saturday · 10:00 Japan time');
  await expect(tokyo.getByRole('group', { name: '候補：3月13日 10:00' })).toContainText(
    '3月13日（土）10:00〜10:30',
  );

  await button(proposal(singapore, '20 Mar 09:00'), 'Confirm').click();
  await expect(newYork.getByText('Scheduled · Fri 19 Mar 21:00')).toBeVisible();
  await expect(singapore.getByText('Scheduled · Sat 20 Mar 09:00')).toBeVisible();
  await expect(tokyo.getByText('予約済み · 3月20日（土）10:00')).toBeVisible();
});
