import { TOPICS } from '#shared/topics.js';
import { defineModel, required } from './defineModel.js';

/** Its id is the sharer's user id. */
export default defineModel('SharerProfile', {
  intro: { type: String, default: '' },
  tags: [{ type: String, enum: TOPICS }],
  pricePer30: required(Number),
  availability: [{ _id: false, weekday: Number, start: String, end: String }],
  active: { type: Boolean, default: true },
  ratingAvg: { type: Number, default: 0 },
  ratingCount: { type: Number, default: 0 },
  callCount: { type: Number, default: 0 },
  // Requests that the sharer accepted or declined, and those left to expire.
  answeredCount: { type: Number, default: 0 },
  expiredCount: { type: Number, default: 0 },
});
