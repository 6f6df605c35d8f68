import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import NotificationSettings from '../Screens/Common/Profile/NotificationSettings';
import Report from '../Screens/Common/Safety/Report';
import { changePassword, session } from '../Src/Services/session';
import { answerWith, refusal, TIMED_OUT } from './support/network';
import { renderScreen, sampleUser, signInAs } from './support/render';

// Jest's stand-in for the native module gives undefined.

test('a switch that the server did not take moves back, and says so', async () => {
  await renderScreen(NotificationSettings);
  const messages = () => screen.getByRole('switch', { name: /^Messages/ });
  answerWith(() => refusal('unavailable'));
  fireEvent.press(messages());
  await screen.findByText(/try again/i);
  expect(messages()).toBeChecked();

  const sent = answerWith(({ body }) => ({ body: sampleUser({ notifications: body }) }));
  fireEvent.press(messages());
  await waitFor(() =>
    expect(session.getSnapshot().user.notifications).toEqual({ messages: false }),
  );
  expect(messages()).not.toBeChecked();
  expect(sent).toMatchObject([{ method: 'PATCH', body: { messages: false } }]);
});

test('a report that timed out keeps its text, and its retry is the same report', async () => {
  const person = { id: 'b'.repeat(24), nickname: 'Other parent', blocked: false };
  const replies = [TIMED_OUT, { status: 201, body: {} }];
  const sent = answerWith(({ method }) => (method === 'POST' ? replies.shift() : { body: person }));
  await renderScreen(Report, { params: { userId: person.id } });
  fireEvent.changeText(await screen.findByLabelText('What happened?'), 'They were rude.');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await screen.findByText('Report sent');

  const [first, second] = sent.filter(({ method }) => method === 'POST').map(({ body }) => body);
  expect(first).toMatchObject({
    targetUserId: person.id,
    reason: 'They were rude.',
    clientId: expect.any(String),
  });
  expect(second).toEqual(first);
});

test.each([
  ['keeps the session when the change succeeds', { body: { token: 'new' } }, 'new'],
  ['ends it when the change fails', refusal('wrong_password'), null],
])('a token refused during a password change %s', async (_name, reply, token) => {
  const account = await signInAs(sampleUser());
  let answer;
  answerWith(() => new Promise((resolve) => (answer = resolve)));
  const under = [changePassword({}), account.expire()];
  await act(async () => {
    answer(reply);
    await Promise.allSettled(under);
  });
  expect(account.getToken()).toBe(token);
});
