import { EVENTS } from '#shared/events.js';
import ChatMessage from '../../Models/ChatMessage.js';
import { newId } from '../../Models/defineModel.js';
import { afterCommit } from '../../utils/database/transactions.js';
import { keepActive } from './threadSummaries.js';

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
 * Adds messages of the server's making, in the open transaction. Every change to what may be
 * written in a thread must add one: taking the next number is what makes a cached thread stale.
 */
export async function appendMessages(context, request, list) {
  const sentAt = context.clock.now();
  await keepActive(request, sentAt);
  const [last] = await latestMessages(request.id, 1);
  const messages = await ChatMessage.insertMany(
    list.map((fields, index) => {
      const _id = newId();
      const seq = (last?.seq ?? 0) + index + 1;
      return { _id, requestId: request.id, seq, clientId: _id, body: '', sentAt, ...fields };
    }),
  );
  const views = messages.map(messageView);
  await afterCommit(() => {
    for (const view of views)
      context.realtime.toPeople(request.participants, EVENTS.messageNew, view);
  });
  return views;
}

export const appendCard = (context, request, senderId, card) =>
  appendMessages(context, request, [{ senderId, kind: 'system', card }]);
