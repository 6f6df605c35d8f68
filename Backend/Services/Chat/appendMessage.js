import { EVENTS } from '#shared/events.js';
import ChatMessage from '../../Models/ChatMessage.js';
import { newId } from '../../Models/defineModel.js';
import { afterCommit } from '../../utils/transactions.js';

export const messageView = (message) => ({
  id: message._id,
  requestId: message.requestId,
  seq: message.seq,
  senderId: message.senderId,
  clientId: message.clientId,
  kind: message.kind,
  body: message.body,
  slotAt: message.slotAt ?? null,
  card: message.card ?? null,
  sentAt: message.sentAt,
});

/** A thread's last `count` messages, oldest first. */
export const latestMessages = async (requestId, count, filter) =>
  (
    await ChatMessage.find({ requestId, ...filter })
      .sort({ seq: -1 })
      .limit(count)
  ).reverse();

/**
 * Adds a message of the server's making, in the open transaction. Every change to what may be
 * written in a thread must add one: taking the next number is what makes a cached thread stale.
 */
export async function appendMessage(context, request, fields) {
  const [last] = await latestMessages(request.id, 1);
  const id = newId();
  const message = await ChatMessage.add({
    _id: id,
    requestId: request.id,
    seq: (last?.seq ?? 0) + 1,
    clientId: id,
    body: '',
    sentAt: context.clock.now(),
    ...fields,
  });
  await afterCommit(() =>
    context.realtime.toPeople(request.participants, EVENTS.messageNew, messageView(message)),
  );
  return message;
}

export const appendCard = (context, request, senderId, card) =>
  appendMessage(context, request, { senderId, kind: 'system', card });
