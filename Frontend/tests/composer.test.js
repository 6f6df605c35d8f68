import { checkOutgoing } from '@advice/shared/outgoingMessage.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Composer from '../Screens/Common/Chats/Composer';
import { renderScreen } from './support/render';
import { NOW, sampleThread } from './support/threads';

const thread = sampleThread();

const field = () => screen.getByLabelText(/^(Message|メッセージ)$/);
const type = (text) => act(async () => fireEvent.changeText(field(), text));
const pressKey = (nativeEvent) => act(async () => fireEvent(field(), 'keyPress', { nativeEvent }));
const pressSend = () => act(async () => fireEvent.press(screen.getByLabelText(/^(Send|送信)$/)));

/** Draws the composer over the real check. `store` stands in for the outbox. */
async function drawComposer({ store = () => {}, language } = {}) {
  const sent = [];
  async function onSend(body) {
    const message = checkOutgoing({ kind: 'text', body }, { thread, recent: [], now: NOW });
    await store();
    sent.push(message.body);
  }
  await renderScreen(() => <Composer requestId={thread.id} onSend={onSend} />, { language });
  return sent;
}

test('the Enter that confirms a conversion never sends, and nor does a plain one', async () => {
  const sent = await drawComposer();
  await type('めんせつ');
  await pressKey({ key: 'Enter', isComposing: true });
  await pressKey({ key: 'Enter', isComposing: true, ctrlKey: true });
  // Safari and phones report that Enter after the conversion has ended.
  await pressKey({ key: 'Enter', isComposing: false });
  await act(async () => fireEvent(field(), 'submitEditing'));
  expect(sent).toEqual([]);

  await pressKey({ key: 'Enter', metaKey: true });
  expect(sent).toEqual(['めんせつ']);
  expect(field()).toHaveDisplayValue('');
});

test('blocked text stays, and the notice names and quotes what was found until it is gone', async () => {
  const sent = await drawComposer({ language: 'ja' });
  const text = '  電話は０９０ー００００ー００００、または hana@example.com へ';
  await type(text);
  await pressSend();
  expect(sent).toEqual([]);
  expect(field()).toHaveDisplayValue(text);
  expect(screen.getByText('電話番号は送れません：０９０ー００００ー００００')).toBeVisible();
  expect(screen.getByText('メールアドレスは送れません：hana@example.com')).toBeVisible();

  await type('hana@example.com へ');
  expect(screen.getByText('hana@example.com')).toBeVisible();
  await type('アプリでお願いします');
  expect(screen.queryByText(/送信できませんでした/)).not.toBeOnTheScreen();
});

test('text that could not be stored stays in the field', async () => {
  await drawComposer({ store: () => Promise.reject({ code: 'storage_failed' }) });
  await type('See you on Friday');
  await pressSend();
  expect(screen.getByText(/^Not sent\./)).toBeVisible();
  expect(field()).toHaveDisplayValue('See you on Friday');
});

test('a double tap sends once, and what is typed meanwhile is kept', async () => {
  let finish;
  const stored = new Promise((resolve) => (finish = resolve));
  const sent = await drawComposer({ store: () => stored });
  await type('Hello');
  await pressSend();
  await pressSend();
  await type('HelloAnd');
  await act(async () => finish());
  expect(sent).toEqual(['Hello']);
  expect(field()).toHaveDisplayValue('And');
});

test('blank text cannot be sent, and text over the limit is counted, not cut', async () => {
  const sent = await drawComposer();
  await type(' \u3000\n');
  expect(screen.getByLabelText('Send')).toBeDisabled();

  await type('👍'.repeat(2001));
  expect(screen.getByText('2001/2000')).toBeVisible();
  await pressSend();
  expect(screen.getByText('Not sent. Use at most 2000 characters.')).toBeVisible();
  await type('👍'.repeat(2000));
  await pressSend();
  expect(sent).toEqual(['👍'.repeat(2000)]);
});
