import { TOPICS } from '#shared/topics.js';

const BITS = Object.fromEntries(TOPICS.map((topic, index) => [topic, 1 << index]));

/** A set of topics as one number. */
export const topicBits = (topics) => topics.reduce((bits, topic) => bits | BITS[topic], 0);

/** `TOPICS_IN[bits]` is the size of that set. */
export const TOPICS_IN = Uint8Array.from(
  { length: 1 << TOPICS.length },
  (_, bits) => TOPICS.filter((topic) => bits & BITS[topic]).length,
);
