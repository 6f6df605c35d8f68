/**
 * What the device holds of a thread. `messages` is an unbroken run in order of `seq`, and `early`
 * holds those that came before their turn. Neither array is ever changed in place.
 */
export const EMPTY = { messages: [], early: [] };

const bySeq = (a, b) => a.seq - b.seq;

export const lastSeq = ({ messages }) => messages.at(-1)?.seq ?? 0;

const messageAt = ({ messages }, seq) => messages[seq - messages[0]?.seq];

/** Another message under a number that is held: the server was restored from a backup. */
export const contradicts = (timeline, message) =>
  (messageAt(timeline, message.seq) ?? message).id !== message.id;

/** Adds messages that come in any order and any number of times. */
export function withNewer(timeline, arrivals) {
  const waiting = new Map([...arrivals, ...timeline.early].map((one) => [one.seq, one]));
  const joined = [];
  let last = lastSeq(timeline);
  while (waiting.has(last + 1)) joined.push(waiting.get(++last));
  const early = [...waiting.values()].filter(({ seq }) => seq > last).sort(bySeq);
  if (joined.length === 0 && early.length === timeline.early.length) return timeline;
  const messages = joined.length > 0 ? [...timeline.messages, ...joined] : timeline.messages;
  return { messages, early };
}

/** Starts afresh from the thread's latest page, and keeps what has arrived since it was read. */
export function fromLatest(timeline, page) {
  const held = (message) =>
    contradicts(timeline, message) ? null : messageAt(timeline, message.seq);
  const messages = page.map((message) => held(message) ?? message);
  const since = held(page.at(-1)) ? timeline.messages : [];
  return withNewer({ messages, early: [] }, [...since, ...timeline.early]);
}

export function withEarlier(timeline, page) {
  const fits = page.at(-1)?.seq + 1 === timeline.messages[0]?.seq;
  return fits ? { ...timeline, messages: [...page, ...timeline.messages] } : timeline;
}

export const latestOnly = (timeline, count) =>
  timeline.messages.length > count
    ? { ...timeline, messages: timeline.messages.slice(-count) }
    : timeline;

/** As the server has it once the sender's account is deleted. */
export function withoutTextsOf(timeline, senderId) {
  const isTheirs = (message) => message.senderId === senderId && message.body;
  if (!timeline.messages.some(isTheirs) && !timeline.early.some(isTheirs)) return timeline;
  const erase = (list) => list.map((one) => (isTheirs(one) ? { ...one, body: '' } : one));
  return { messages: erase(timeline.messages), early: erase(timeline.early) };
}
