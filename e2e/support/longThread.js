import ChatMessage from '../../Backend/Models/ChatMessage.js';
import { newId } from '../../Backend/Models/defineModel.js';

/** Brings a thread up to `total` messages straight in the database, so that no socket hears of them. */
export async function fillThread(server, { asker, sharer, requestId }, total, lines = ['Hello']) {
  const present = await ChatMessage.countDocuments({ requestId });
  const messages = Array.from({ length: total - present }, (_, index) => ({
    _id: newId(),
    requestId,
    seq: present + index + 1,
    senderId: index % 2 ? asker.id : sharer.id,
    clientId: newId(),
    kind: 'text',
    body: lines.at((index - (total - present)) % lines.length),
    sentAt: new Date(server.clock.now()),
  }));
  await ChatMessage.collection.insertMany(messages);
}
