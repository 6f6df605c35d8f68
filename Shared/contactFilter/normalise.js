const INVISIBLE = /[\p{M}\p{Cf}\u115f\u1160\u3164\uffa0]/u;
const SPACE = /[\s\p{Cc}\u2800]/u;
const DASH = /[\p{Pd}−─━➖]/u;
const VOICING_MARK = /[\u3099\u309a\uff9e\uff9f]/;
const ENCLOSED_DIGIT = /[①-⑨⓪⓵-⓽⓿❶-❾➀-➈➊-➒]/;

/** Digits that NFKC leaves alone, each row from 0 to 9. */
const DIGIT_ROWS = ['⓿❶❷❸❹❺❻❼❽❾', '⓪➀➁➂➃➄➅➆➇➈', '⓿➊➋➌➍➎➏➐➑➒', '⓪⓵⓶⓷⓸⓹⓺⓻⓼⓽', '٠١٢٣٤٥٦٧٨٩'];
const SPECIAL = new Map([
  ...DIGIT_ROWS.flatMap((row) => [...row].map((digit, value) => [digit, String(value)])),
  ['〜', '~'],
  ['’', "'"],
  ['➕', '+'],
]);

/** Printable ASCII, kana and common kanji: nearly all text, and already in its plain form. */
const isPlain = (code) =>
  (code > 0x20 && code < 0x7f) ||
  (code >= 0x3041 && code <= 0x3096) ||
  (code >= 0x30a1 && code <= 0x30fc) ||
  (code >= 0x4e00 && code <= 0x9fff) ||
  code === 0x3001 ||
  code === 0x3002;

function fold(char) {
  if (INVISIBLE.test(char)) return '';
  if (SPACE.test(char)) return ' ';
  return SPECIAL.get(char) ?? (DASH.test(char) ? '-' : char.normalize('NFKC'));
}

/** In "①090-…" the circled digit numbers a list, and is no part of what follows. */
const numbersList = (previous, char, next) =>
  (next === '0' || next === '０') && ENCLOSED_DIGIT.test(char) && !/\d/.test(previous);

/**
 * Reduces the many ways to type a character to one: NFKC, one dash, single spaces, and nothing
 * invisible. Letter case and kana script stay, as they tell "thanks.It" from a domain.
 * `toOriginal` moves a finding in `plain` back to its place in `text`.
 */
export function normalise(text) {
  const units = [];
  const starts = [];
  const ends = [];
  const append = (unit, start, end) => {
    units.push(unit);
    starts.push(start);
    ends.push(end);
  };

  let end = 0;
  for (const char of text) {
    const start = end;
    end += char.length;
    if (isPlain(char.charCodeAt(0))) {
      append(char, start, end);
      continue;
    }
    const last = units.length - 1;
    const voices = VOICING_MARK.test(char);
    const folded = voices ? '' : fold(char);
    if (folded === '' && last >= 0) {
      if (voices) units[last] = (units[last] + char).normalize('NFKC')[0];
      ends[last] = end;
    }
    if (folded === ' ' && units[last] === ' ') continue;
    for (const unit of folded.split('')) append(unit, start, end);
    if (numbersList(units[last], char, text[end])) append(' ', start, end);
  }

  return {
    plain: units.join(''),
    toOriginal: (found) => ({ ...found, start: starts[found.start], end: ends[found.end - 1] }),
  };
}
