import { dueCall } from '../../Backend/tests/support/calls.js';
import { createPerson, createSharer, expect, succeeds } from './fixtures.js';
import { button } from './locators.js';
import { expectToHearEachOther } from './voice.js';

export const expectIndicator = (page, text) =>
  expect(page.getByRole('status').filter({ hasText: text })).toBeVisible({ timeout: 30_000 });

/** A booking at its start time, with both parents looking at it. */
export async function atBookingDetail(server, openCaller, options) {
  const { asker, sharer, booking } = await dueCall(server, {
    asker: await createPerson(server, { nickname: 'Sota’s dad' }),
    sharer: await createSharer(server, { nickname: 'Hinata’s mum' }),
  });
  const path = `/app/bookings/${booking.id}`;
  const [askerPage, sharerPage] = await Promise.all([
    openCaller(asker, 'asker', { path, ...options }),
    openCaller(sharer, 'sharer', { path, ...options }),
  ]);
  const read = () => succeeds(asker.get(`/bookings/${booking.id}`));
  return { asker, sharer, booking, path, askerPage, sharerPage, read };
}

/** The same, once both have pressed Start talk and hear each other. */
export async function inCall(server, openCaller) {
  const made = await atBookingDetail(server, openCaller);
  const pages = [made.askerPage, made.sharerPage];
  await Promise.all(pages.map((page) => button(page, 'Start talk').click()));
  await expectToHearEachOther(...pages);
  return { ...made, pages };
}
