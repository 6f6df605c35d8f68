import { hasDigits } from './contactFilter/digits.js';
import { findEmails } from './contactFilter/email.js';
import { findHandles } from './contactFilter/handle.js';
import { findLinks } from './contactFilter/link.js';
import { normalise } from './contactFilter/normalise.js';
import { findPhones } from './contactFilter/phone.js';

/** How many of a sender's preceding messages are read for a split phone number. */
export const SPLIT_LOOKBACK = 4;

/** Where two kinds claim exactly the same text, the earlier one here names it. */
const DETECTORS = [
  ['phone', findPhones],
  ['email', findEmails],
  ['link', findLinks],
  ['handle', findHandles],
];

/**
 * The contact details in `text`, as `{ kind, start, end }` with UTF-16 positions in `text`,
 * sorted and not overlapping. `kind` is `phone`, `email`, `link` or `handle`.
 */
export function findContactDetails(text) {
  return findSplitContactDetails([], text);
}

/**
 * All that `findContactDetails(text)` finds, plus the part in `text` of a phone number begun in
 * `earlierTexts`: the same sender's preceding consecutive messages, oldest first.
 */
export function findSplitContactDetails(earlierTexts, text) {
  const { plain, toOriginal } = normalise(text);
  const found = [];
  for (const [kind, find] of DETECTORS) {
    for (const { start, end } of find(plain)) found.push({ kind, start, end });
  }
  found.push(...findCompletedPhones(earlierTexts, plain));
  return mergeOverlaps(found.map(toOriginal));
}

function findCompletedPhones(earlierTexts, plain) {
  if (earlierTexts.length === 0 || !hasDigits(plain)) return [];
  const before = normalise(`${earlierTexts.slice(-SPLIT_LOOKBACK).join(' ')} `).plain;
  const offset = before.length;
  return findPhones(before + plain)
    .filter(({ start, end }) => start < offset && end > offset)
    .map(({ end, parts }) => ({
      kind: 'phone',
      start: Math.max(parts.find((part) => part.end > offset).start - offset, 0),
      end: end - offset,
    }));
}

/** Overlapping findings become one, of the kind that starts first or else reaches furthest. */
function mergeOverlaps(findings) {
  const merged = [];
  for (const { kind, start, end } of findings.sort((a, b) => a.start - b.start || b.end - a.end)) {
    const last = merged[merged.length - 1];
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else merged.push({ kind, start, end });
  }
  return merged;
}
