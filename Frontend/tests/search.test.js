import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Rating from '../Screens/Asker/Rating/Rating';
import SearchScreen from '../Screens/Asker/Search/SearchScreen';
import { serverNow } from '../utils/network/serverTime';
import { answerWith, refusal, TIMED_OUT } from './support/network';
import { renderScreen } from './support/render';

const card = (id, changes) => ({
  id,
  nickname: `Sharer ${id}`,
  tags: ['interview'],
  pricePer30: 3000,
  ratingAvg: null,
  ratingCount: 0,
  callCount: 0,
  child: { id: `child-${id}`, schoolId: 'tokyo-kaisei', grade: 2, entryYear: 2020, verified: true },
  coversAll: true,
  reasons: [{ kind: 'exam', year: 2020 }],
  ...changes,
});

function answerSearches(items) {
  const page = { items, nextCursor: null, total: items.length, anyTopic: items.length };
  const requests = answerWith(({ path }) => ({ body: path === '/sharers' ? page : { items: [] } }));
  return () => requests.findLast(({ path }) => path === '/sharers').query;
}

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('a card shows its record and reasons, and opens the child at its school', async () => {
  const reasons = [{ kind: 'topics', count: 1, of: 2 }];
  const record = { ratingAvg: 4.78, ratingCount: 32, callCount: 41 };
  answerSearches([card('a'), card('b', { ...record, coversAll: false, reasons })]);
  const { opened } = await renderScreen(SearchScreen);

  expect(await screen.findByText('NEW')).toBeTruthy();
  expect(screen.getByText('Took the exam in 2020')).toBeTruthy();
  expect(screen.getByText('4.8 (32) · 41 calls')).toBeTruthy();
  expect(screen.getByText('Can talk about some of your topics')).toBeTruthy();
  fireEvent.press(screen.getByText('Can talk about 1 of your 2 topics'));
  expect(opened).toMatchObject([
    { name: 'SharerDetail', params: { sharerId: 'b', childId: 'child-b' } },
  ]);
});

test('topics follow the question, keep what was chosen by hand, and alone are sent', async () => {
  const lastQuery = answerSearches([card('a')]);
  await renderScreen(SearchScreen);
  await screen.findByText('Sharer a');
  press('Clubs', 'checkbox');
  press('Type your question');
  fireEvent.changeText(screen.getByLabelText('Your question'), 'How was the interview?');
  await waitFor(() => expect(screen.getByText('22/500')).toBeTruthy());
  fireEvent.changeText(screen.getByLabelText('Your question'), 'Are there hidden costs?');
  press('Find sharers');

  await waitFor(() => expect(lastQuery().topics).toBe('clubs,costs'));
  expect(JSON.stringify(lastQuery())).not.toContain('hidden');
});

test('a rating that fails keeps what was typed, and says why', async () => {
  const booking = {
    id: 'b1',
    role: 'asker',
    status: 'completed',
    endedAt: serverNow(),
    counterpart: { nickname: 'Hinata' },
  };
  const failures = [TIMED_OUT, refusal('invalid_input', { fields: { comment: 'contact_handle' } })];
  const requests = answerWith(({ method }) =>
    method === 'POST' ? failures.shift() : { body: booking },
  );
  await renderScreen(Rating, { params: { bookingId: 'b1' } });
  expect(await screen.findByRole('button', { name: 'Send rating' })).toBeDisabled();
  press('4 stars', 'radio');
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), 'Very kind');
  press('Send rating');
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('alert')).toBeTruthy();
  await waitFor(() => expect(failures).toEqual([]));
  const review = { stars: 4, comment: 'Very kind' };
  const sent = requests.filter(({ method }) => method === 'POST').map(({ body }) => body);
  expect(sent).toEqual([review, review]);
  expect(screen.getByDisplayValue('Very kind')).toBeTruthy();
});
