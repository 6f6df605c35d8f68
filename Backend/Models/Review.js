import { defineModel, required } from './defineModel.js';

export default defineModel(
  'Review',
  {
    bookingId: required(String),
    sharerId: required(String),
    // Null once the author has deleted their account.
    askerId: { type: String, default: null },
    // 1, 2, 3… for each sharer. Readers page by it, since an id or a date would give away the day.
    number: required(Number),
    stars: required(Number),
    comment: { type: String, default: '' },
    topics: [String],
    createdAt: required(Date),
  },
  [[{ bookingId: 1 }, { unique: true }], [{ sharerId: 1, number: 1 }], [{ askerId: 1 }]],
);
