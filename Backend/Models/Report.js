import { REPORT_STATUSES } from '#shared/reportLifecycle.js';
import { defineModel, required } from './defineModel.js';

export default defineModel(
  'Report',
  {
    reporterId: required(String),
    targetUserId: required(String),
    bookingId: { type: String, default: null },
    reason: required(String),
    // Copies, so that showing a report never reads a thread.
    quotes: [{ _id: false, senderId: String, body: String, sentAt: Date }],
    status: { type: String, enum: REPORT_STATUSES, default: 'open' },
    clientId: required(String),
    createdAt: required(Date),
  },
  [
    [{ reporterId: 1, clientId: 1 }, { unique: true }],
    [{ targetUserId: 1 }],
    [{ status: 1, createdAt: 1, _id: 1 }],
  ],
);
