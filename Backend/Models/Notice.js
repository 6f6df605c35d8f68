import { defineModel, required } from './defineModel.js';

export default defineModel(
  'Notice',
  {
    userId: required(String),
    kind: required(String),
    // The person it is about. Their nickname is read when it is shown, so deletion leaves none here.
    aboutId: String,
    data: Object,
    seen: { type: Boolean, default: false },
    createdAt: required(Date),
  },
  [[{ userId: 1, createdAt: 1, _id: 1 }], [{ userId: 1, seen: 1, createdAt: 1, _id: 1 }]],
);
