import { MINUTE, toMs } from '@advice/shared/time.js';
import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { i18n } from '../Src/Locales';
import { queryKeys } from '../Src/Services/queryKeys';
import { startReminders } from '../Src/Services/reminders';
import { setUser, signOut, whileSignedIn } from '../Src/Services/session';
import { serverClock } from '../utils/network/serverTime';
import { answerWith } from './support/network';
import { sampleUser, signInAs } from './support/render';
import { sampleBooking } from './support/threads';

jest.mock('expo-notifications', () => {
  const scheduled = new Map();
  return {
    scheduled,
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: async (request) => void scheduled.set(request.identifier, request),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: () => {},
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

whileSignedIn(startReminders);

const START = Math.ceil(Date.now() / MINUTE + 300) * MINUTE;
const startingAt = (at, changes) => sampleBooking({ startAt: new Date(at).toJSON(), ...changes });

const reminders = () => [...Notifications.scheduled.values()];
const ringsAt = (...times) =>
  waitFor(() => expect(reminders().map(({ trigger }) => toMs(trigger.date))).toEqual(times));

/** Signs in with these upcoming bookings. Gives a way to change them, as a socket event would. */
async function withBookings(items) {
  answerWith(() => ({ body: { items, nextCursor: null } }));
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
  expect(reminders()[0].content.body).toBe('You can now start your talk with Sample sharer.');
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
  await waitFor(() => expect(reminders()[0].content.title).toBe('通話の10分前です'));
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
