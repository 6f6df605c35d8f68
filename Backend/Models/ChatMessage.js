import { CARD_TYPES } from '#shared/cards.js';
import { defineModel, required } from './defineModel.js';

export default defineModel(
  'ChatMessage',
  {
    requestId: required(String),
    // 1, 2, 3… within a thread, with no gaps, so that a reader can tell what it has missed.
    seq: required(Number),
    // Null on a card that nobody's action caused.
    senderId: String,
    clientId: required(String),
    kind: { type: String, enum: ['text', 'proposal', 'confirm', 'system'], required: true },
    body: String,
    slotAt: Date,
    // What a `confirm` or `system` card says, as data: each reader's app puts it into words.
    card: { type: Object, validate: ({ type }) => CARD_TYPES.includes(type) },
    sentAt: required(Date),
  },
  [
    [{ requestId: 1, seq: 1 }, { unique: true }],
    [{ senderId: 1, clientId: 1 }, { unique: true }],
    [{ requestId: 1, slotAt: 1 }, { partialFilterExpression: { kind: 'proposal' } }],
    [{ 'card.bookingId': 1 }, { sparse: true }],
  ],
);
