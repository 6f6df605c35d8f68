import { PROOF_MAX_BYTES } from '@advice/shared/limits.js';
import { SECOND } from '@advice/shared/time.js';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../App';
import RequestForm from '../Screens/Asker/RequestForm/RequestForm';
import Thread from '../Screens/Common/Chats/Thread';
import ChildRegistration from '../Screens/Sharer/Children/ChildRegistration';
import Requests from '../Screens/Sharer/Requests/Requests';
import { i18n } from '../Src/Locales';
import { startConnection } from '../Src/Services/Connection';
import { startChat } from '../Src/Services/Conversation';
import { restoreSession, session, whileSignedIn } from '../Src/Services/session';
import { vault } from '../utils/storage/vault';
import { FIXED_USER, tokenOf } from './standIns/accounts';
import { answerWith } from './support/network';
import { renderScreen, signInAs } from './support/render';
import { serveStandIn } from './support/standIn';

let mockFile;
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: false, assets: [{ uri: 'file:///proof.jpg' }] }),
}));
// It understates the file's size, so that the app does not shrink it and the server has to refuse.
jest.mock('../utils/files/localFile', () => ({
  openLocalFile: async () => ({ size: 1, head: [0xff, 0xd8, 0xff], asPart: () => mockFile }),
}));

[startConnection, startChat].forEach(whileSignedIn);

const SLOT = '2027-02-03T11:00:00.000Z';
const MESSAGE = 'Could you tell me about the interview?';
const me = { ...FIXED_USER, token: tokenOf(FIXED_USER) };

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

let server;
beforeEach(async () => {
  server = serveStandIn();
  await i18n.changeLanguage('en');
});

const request = ({ childId }, fields) =>
  server.post(me, '/requests', { childId, message: MESSAGE, ...fields });

describe('the session', () => {
  test('any credentials sign in the fixed user, whose search is empty', async () => {
    await restoreSession();
    render(<App />);
    await type('E-mail address', 'anyone@example.com');
    await type('Password', 'any password');
    await press('Sign in');
    await screen.findByText('No sharers yet');
    expect(await vault.read()).toEqual({ token: me.token, userId: me.id });
  });

  test('an expired token returns to Sign-in', async () => {
    await signInAs(FIXED_USER, 'expired');
    render(<App />);
    await screen.findByRole('button', { name: 'Sign in' });
    expect(server.sent[0].token).toBe('expired');
    expect(session.getSnapshot().status).toBe('signedOut');
    expect(await vault.read()).toBeNull();
  });
});

describe('the request form', () => {
  async function fillIn() {
    await renderScreen(RequestForm, { params: { sharerId: server.addSharer().id } });
    await type('First message', MESSAGE);
  }
  afterEach(() => jest.useRealTimers());

  test('explains the limit at the sixth open request, and keeps the text', async () => {
    for (let sent = 0; sent < 5; sent += 1) await request(server.addSharer());
    await fillIn();
    await press('Send request');
    await screen.findByText(/up to 5 open requests/);
    expect(screen.getByLabelText('First message')).toHaveDisplayValue(MESSAGE);
    expect(server.records.requests).toHaveLength(5);
  });

  test('waits 15 seconds for a silent server, and then Retry sends the request', async () => {
    await fillIn();
    jest.useFakeTimers();
    const pass = (span) => act(() => jest.advanceTimersByTimeAsync(span));
    answerWith(() => new Promise(() => {}));
    fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
    await pass(15 * SECOND - 100);
    expect(screen.getByRole('button', { name: 'Send request' })).toBeBusy();
    await pass(200);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();

    answerWith(server.answer);
    await press('Retry');
    await waitFor(() => expect(server.records.requests).toMatchObject([{ message: MESSAGE }]));
  });
});

test('an oversize proof is refused, and a smaller one then puts the one child under review', async () => {
  const jpeg = (size) => new Blob([Uint8Array.of(0xff, 0xd8, 0xff), new Uint8Array(size - 3)]);
  const details = { schoolId: 'tokyo-kaisei', grade: 1, entryYear: 2026 };
  const { id: childId } = await server.post(me, '/children', details);
  await renderScreen(ChildRegistration, { params: { childId } });
  async function submit(size) {
    mockFile = jpeg(size);
    await press('Choose a file');
    await screen.findByLabelText('The chosen document');
    await press('Submit for review');
  }

  await submit(PROOF_MAX_BYTES + 1);
  await screen.findByText(/An image can be up to 10 MB/);
  await press('Remove this image');
  await submit(1000);
  await screen.findByText('Under review');
  expect(server.records.children).toMatchObject([{ proofImageRef: expect.any(String) }]);
});

test('a sharer accepts a request, which opens its thread', async () => {
  const sharer = server.addSharer();
  const { id } = await request(sharer);
  const { opened } = await renderScreen(Requests, { user: sharer });
  await screen.findByText(MESSAGE);
  await press('Accept');
  await screen.findByText('No requests right now');
  expect(opened).toMatchObject([{ name: 'Thread', params: { requestId: id } }]);
  expect(server.records.requests).toMatchObject([{ status: 'accepted' }]);
});

describe('a thread', () => {
  let sharer;
  let requestId;
  const texts = () => server.records.messages.map(({ body }) => body).filter(Boolean);
  const arrive = (message) => act(async () => void server.send(sharer, { requestId, ...message }));

  beforeEach(async () => {
    sharer = server.addSharer();
    requestId = (await request(sharer)).id;
    await server.post(sharer, `/requests/${requestId}/accept`);
    await renderScreen(Thread, { params: { requestId } });
    await screen.findByText(MESSAGE);
  });

  test('carries messages both ways', async () => {
    await type('Message', 'Evenings suit me.');
    await press('Send');
    await waitFor(() => expect(texts()).toEqual([MESSAGE, 'Evenings suit me.']));
    await arrive({ kind: 'text', body: 'Me too.' });
    await screen.findByText('Me too.');
    expect(screen.getByText('Evenings suit me.')).toBeOnTheScreen();
  });

  test('blocks a phone number, with a notice', async () => {
    await type('Message', 'Call me on 090-0000-0000');
    await press('Send');
    await screen.findByText(/Phone numbers can’t be shared/);
    expect(texts()).toEqual([MESSAGE]);
  });

  test('confirming the other side’s proposal books it', async () => {
    await arrive({ kind: 'proposal', slotAt: SLOT });
    await press('Confirm');
    await screen.findByText('Confirmed');
    expect(screen.getByText(/^Scheduled · /)).toBeOnTheScreen();
    expect(server.records.bookings).toMatchObject([{ status: 'scheduled', startAt: SLOT }]);
  });
});
