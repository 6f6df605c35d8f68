import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { bookingsQuery } from '../Src/Services/bookings';
import { chatOf } from '../Src/Services/Conversation';
import { lastSearchOf } from '../Src/Services/lastSearch';
import { threadsQuery } from '../Src/Services/requests';
import { restoreSession, session } from '../Src/Services/session';
import { loadPreferences, preferences } from '../utils/storage/preferences';
import { loadServerTime, serverClock } from '../utils/network/serverTime';
import { STORE_FORMAT } from '../utils/storage/migrations';
import { vault } from '../utils/storage/vault';
import fixture from './fixtures/store-v1.json';
import { answerWith, UNREACHABLE } from './support/network';

// The fixture is what the first release left in a browser that had gone offline. If a change breaks
// this test, it needs a migration in utils/storage/migrations.js, and the fixture stays as it is.

test('a device store in format 1 opens whole, without the network', async () => {
  answerWith(() => UNREACHABLE);
  await AsyncStorage.multiSet(Object.entries(fixture.entries));
  // A phone keeps the same record in its keychain.
  await vault.write(await jest.requireActual('../utils/storage/vault.web').vault.read());
  await Promise.all([loadPreferences(), loadServerTime(), restoreSession()]);

  const { account, user, role } = session.getSnapshot();
  expect([user.nickname, role, account.getToken()]).toEqual([
    '見本の相談者',
    'asker',
    'sample-token',
  ]);
  expect(await account.storage.read('format')).toBe(STORE_FORMAT);
  expect(preferences.getSnapshot().theme).toBe('dark');
  expect(serverClock.getSnapshot().offset).toBe(Number(fixture.entries['device:clockOffset']));

  const cached = ({ queryKey }) => account.queryClient.getQueryData(queryKey).pages[0].items;
  const [booking] = cached(bookingsQuery('upcoming'));
  expect(booking).toMatchObject({ status: 'scheduled', counterpart: { nickname: '見本の先輩' } });
  expect(cached(bookingsQuery('past')).map(({ status }) => status)).toEqual([
    'cancelled',
    'completed',
  ]);
  const threads = cached(threadsQuery());
  expect(threads).toHaveLength(4);

  const chat = chatOf(account);
  const shown = (id) => chat.conversationOf(id).getSnapshot();
  const stop = chat.start();
  await waitFor(() => {
    for (const { id, lastMessage } of threads) {
      expect(shown(id).messages).toHaveLength(lastMessage.seq);
      expect(shown(id).messages.at(-1)).toEqual(lastMessage);
    }
    expect(shown(booking.requestId).pending).toMatchObject([
      { body: '電車の中から送ります', state: 'queued' },
      { body: 'A second queued message', state: 'queued' },
    ]);
    expect(chat.draftOf(booking.requestId).store.getSnapshot().text).toBe('書きかけの質問');
    expect(lastSearchOf(account).getSnapshot().topics).toEqual(['interview']);
  });
  // Format 1 kept no record of a try, so its items may have been sent.
  const [{ clientId }] = shown(booking.requestId).pending;
  expect([await chat.outbox.pause([clientId]), await chat.outbox.discard(clientId)]).toEqual([
    false,
    false,
  ]);
  stop();
});
