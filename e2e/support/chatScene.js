import ChatMessage from '../../Backend/Models/ChatMessage.js';
import { acceptedThread } from '../../Backend/tests/support/arranging.js';
import { connect, eventually } from '../../Backend/tests/support/clients.js';
import { createDevice } from './device.js';

/** The bodies of a thread's texts after its first message, as the database has them. */
export async function storedTexts(requestId) {
  const texts = await ChatMessage.find({ requestId, kind: 'text' }).sort({ seq: 1 });
  return texts.slice(1).map(({ body }) => body);
}

/** An accepted thread, open on the asker's device. `other` is the sharer's bare socket. */
export async function chatScene(t, server, options) {
  const people = await acceptedThread(server);
  const { asker, sharer, requestId } = people;
  const device = await createDevice(server);
  t.after(device.stop);
  const app = device.launch(asker, options);
  const snapshots = [];
  const thread = app.open(requestId, (snapshot) => snapshots.push(snapshot));
  await eventually(() => app.connection.isConnected() && thread.view().status === 'ready');
  const other = await connect(server, sharer);
  return { ...people, device, app, thread, snapshots, other, stored: () => storedTexts(requestId) };
}

export const drained = (app) => eventually(() => app.unsent().length === 0);

/** Every state in which a pending item was ever shown. */
export const statesShown = (snapshots) =>
  new Set(snapshots.flatMap(({ pending }) => pending.map(({ state }) => state)));
