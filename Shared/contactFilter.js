/** How many of a sender's preceding messages are read for a split phone number. */
export const SPLIT_LOOKBACK = 4;

const PATTERNS = {
  phone: '(?<![0-9０-９])[0０][5789５７８９][0０](?:[-－ ]?[0-9０-９]){8}(?![0-9０-９])',
  email: '[\\w.+-]{1,64}@[\\w-]{1,63}(?:\\.[a-z]{2,24}){1,4}',
  link: 'https?://[!-~]+',
  handle: '(?<!\\w)@[a-z][\\w.]{2,30}',
};
const ANY = new RegExp(
  Object.entries(PATTERNS)
    .map(([kind, pattern]) => `(?<${kind}>${pattern})`)
    .join('|'),
  'gi',
);

/** Contact details in `text`, as sorted `{ kind, start, end }` that do not overlap. */
export function findContactDetails(text) {
  return [...text.matchAll(ANY)].map((match) => ({
    kind: Object.keys(PATTERNS).find((kind) => match.groups[kind]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The same, plus a phone number that `text` completes after the sender's `earlierTexts`. */
export function findSplitContactDetails(earlierTexts, text) {
  const before = earlierTexts.slice(-SPLIT_LOOKBACK).join('');
  const completed = findContactDetails(before + text).find(
    ({ kind, start, end }) => kind === 'phone' && start < before.length && end > before.length,
  );
  const found = findContactDetails(text);
  if (!completed) return found;
  const end = completed.end - before.length;
  return [{ kind: 'phone', start: 0, end }, ...found.filter(({ start }) => start >= end)];
}
