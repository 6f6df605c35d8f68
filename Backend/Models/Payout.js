import { defineModel, required } from './defineModel.js';

export default defineModel(
  'Payout',
  {
    bookingId: required(String),
    sharerId: required(String),
    askerId: required(String),
    amount: required(Number),
    status: { type: String, enum: ['unpaid', 'paid'], default: 'unpaid' },
    callAt: required(Date),
    // The call's month in Japan time, such as "2027-02".
    month: required(String),
    paidAt: { type: Date, default: null },
  },
  [
    [{ bookingId: 1 }, { unique: true }],
    [{ sharerId: 1, callAt: 1, _id: 1 }],
    [{ sharerId: 1, askerId: 1 }],
    // These two hold all that monthly totals read: a sharer's, and the operator's.
    [{ sharerId: 1, month: 1, status: 1, amount: 1 }],
    [{ status: 1, month: 1, sharerId: 1, amount: 1 }],
  ],
);
