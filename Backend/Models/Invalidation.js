import { defineModel, required } from './defineModel.js';

/** Word from one process to the others that something they may have cached has changed. */
export default defineModel(
  'Invalidation',
  {
    topic: required(String),
    data: Object,
    storedAt: { type: Date, default: Date.now },
  },
  [[{ storedAt: 1 }, { expireAfterSeconds: 600 }]],
);
