import { HOUR, MINUTE, toMs } from '@advice/shared/time.js';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { i18n } from '../Src/Locales';
import { startNotifications } from '../Src/Services/Notifications';
import { queryKeys } from '../Src/Services/queryKeys';
import { setUser, signOut, whileSignedIn } from '../Src/Services/session';
import { serverClock } from '../utils/network/serverTime';
import { answerWith } from './support/network';
import { sampleUser, signInAs } from './support/render';
import { sampleBooking } from './support/threads';

whileSignedIn(startNotifications);

const START = Math.ceil(Date.now() / MINUTE + 300) * MINUTE;
const startingAt = (at, changes) => sampleBooking({ startAt: new Date(at).toJSON(), ...changes });

const reminders = () => [...Notifications.scheduled.values()];
const timesSet = () => reminders().map(({ trigger }) => toMs(trigger.date));
/** Each call has one as Start talk opens, and one an hour before that. */
const ringsAt = (...times) =>
  waitFor(() => expect(timesSet()).toEqual(times.flatMap((at) => [at - HOUR, at])));

/** Signs in with these upcoming bookings. Gives a way to change them, as a socket event would. */
async function withBookings(items) {
  answerWith(({ path }) => ({
    body: { items: path === '/bookings' ? items : [], nextCursor: null },
  }));
  const { queryClient } = await signInAs(sampleUser());
  await queryClient.refetchQueries({ queryKey: queryKeys.bookings() });
  return (changed) => {
    items = changed;
    return queryClient.invalidateQueries({ queryKey: queryKeys.bookings() });
  };
}

beforeEach(async () => {
  await i18n.changeLanguage('en');
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
});

test('a reminder rings as Start talk opens, and follows a move and a cancellation', async () => {
  const change = await withBookings([startingAt(START)]);
  await ringsAt(START - 10 * MINUTE);
  expect(reminders()[1].content.body).toBe('You can now start your talk with Sample sharer.');
  await change([startingAt(START + 60 * MINUTE)]);
  await ringsAt(START + 50 * MINUTE);
  await change([]);
  await ringsAt();
});

test('a call whose window is already open gets none', async () => {
  await withBookings([startingAt(Date.now() + 5 * MINUTE, { id: 'soon' }), startingAt(START)]);
  await ringsAt(START - 10 * MINUTE);
});

test('it follows the setting, the language and a sign-out', async () => {
  await withBookings([startingAt(START)]);
  await ringsAt(START - 10 * MINUTE);
  await setUser(sampleUser({ notifications: { bookings: false } }));
  await ringsAt();
  await setUser(sampleUser({ notifications: { bookings: true } }));
  await i18n.changeLanguage('ja');
  await waitFor(() => expect(reminders()[1].content.title).toMatch(/^\d+:\d\dから通話です$/));
  await signOut();
  await ringsAt();
});

test('on a phone that is 20 minutes slow, it still rings at the right moment', async () => {
  await withBookings([startingAt(START)]);
  serverClock.set({ offset: 20 * MINUTE });
  await ringsAt(START - 30 * MINUTE);
});

test('permission is asked for only once there is a call to remind of', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  const change = await withBookings([]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await change([startingAt(START)]);
  await ringsAt(START - 10 * MINUTE);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('permission that is given in the phone’s settings counts from the return to the app', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await withBookings([startingAt(START)]);
  focusManager.setFocused(false);
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(timesSet()).toEqual([]);
  focusManager.setFocused(true);
  await ringsAt(START - 10 * MINUTE);
});

test('one that Android has yet to deliver outlasts a refresh, and is not set twice', async () => {
  const soon = startingAt(Date.now() + 30 * MINUTE, { id: 'soon' });
  const change = await withBookings([soon]);
  await waitFor(() => expect(reminders()).toHaveLength(1));
  const [waiting] = reminders();
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * MINUTE);
  await change([{ ...soon, status: 'live' }, startingAt(START)]);
  await waitFor(() => expect(reminders()).toHaveLength(3));
  expect(reminders()[0]).toBe(waiting);
  later.mockRestore();
});
