import { anyOf, eitherKana, matchesOf, pattern, scanner } from './patterns.js';

/** What stands between a group of digits and the one before it. */
export const Gap = {
  NONE: 'none',
  /** A hyphen, a dot or a bracket, as inside one number. */
  TIGHT: 'tight',
  /** Spaces, symbols or a word such as の. */
  LOOSE: 'loose',
  /** Up to a sentence of other words. */
  PROSE: 'prose',
  FAR: 'far',
};

const LONGEST_PROSE = 60;
const TIGHT_GAP = /^(?:[-ー.]|[()]|\)[ -]| \()$/;
const SEPARATOR_WORD = eitherKana(anyOf`の はいふん だっしゅ どっと てん すぺーす hyphen dash dot`);
const LOOSE_GAP = pattern`^(?:[^a-z\dぁ-ゖァ-ヺ一-鿿] | ${SEPARATOR_WORD}){1,8}$`;

const KANJI_DIGITS = '〇一二三四五六七八九';
const KANJI_VARIANTS = { 零: '〇', 壱: '一', 弐: '二', 参: '三' };
const kanjiValue = (kanji) => KANJI_DIGITS.indexOf(KANJI_VARIANTS[kanji] ?? kanji);

/** The words for 0 to 9, with the letters and the circle that pass for a digit. */
const DIGIT_WORDS = [
  ['ぜろ|れい|れー|まる|おー|(?<![○◯])[○◯](?![○◯])', 'zero|oh|o'],
  ['いち|わん', 'one|ichi|l'],
  ['にい|にぃ|に|つー', 'two|ni'],
  ['さん|すりー', 'three|san'],
  ['よん|し(?!ち|っくす)|ふぉー', 'four|yon'],
  ['ごう|ごお|ごぉ|ご|ふぁいぶ', 'five|go'],
  ['ろく|しっくす', 'six|roku'],
  ['なな|しち|せぶん', 'seven|nana'],
  ['はち|えいと', 'eight|hachi'],
  ['きゅう|きゅー|きゅ|く|ないん', 'nine|kyuu|kyu'],
];
const REPEATS = { double: 2, triple: 3 };

const NUMERALS = scanner`(?<!\d)\d{1,20}`;
/** Captures numerals, kanji, a repeat, and then one group for each of the words for 0 to 9. */
const ANY_DIGITS = scanner`
  (?<!\d)(\d{1,20})
  | ((?:(?!一[度応緒旦番報言])[${KANJI_DIGITS}零壱弐参]){1,20})
  | (?:(double|triple)[\s-])?
    (?:${DIGIT_WORDS.map(
      ([kana, latin]) => `((?:${eitherKana(kana)})ー?|(?<![a-z])(?:${latin})(?![a-z]))`,
    ).join('|')})`;

function valueOf([, numerals, kanji, repeat, ...words]) {
  if (numerals) return numerals;
  if (kanji) return [...kanji].map(kanjiValue).join('');
  return String(words.findIndex(Boolean)).repeat(REPEATS[repeat?.toLowerCase()] ?? 1);
}

function gapBetween(text, previous, start) {
  if (!previous || start - previous.end > LONGEST_PROSE) return Gap.FAR;
  const between = text.slice(previous.end, start);
  if (between === '') return Gap.NONE;
  if (TIGHT_GAP.test(between)) return Gap.TIGHT;
  return LOOSE_GAP.test(between) ? Gap.LOOSE : Gap.PROSE;
}

const withGaps = (text, groups) =>
  groups.map(({ digits, spelled, start, end }, index) => {
    const gap = gapBetween(text, groups[index - 1], start);
    return { digits, spelled, start, end, gap };
  });

export const isApart = ({ gap }) => gap === Gap.PROSE || gap === Gap.FAR;

/** The runs of numerals in `text`, as `{ digits, spelled, start, end, gap }`. */
export function readNumerals(text) {
  const groups = matchesOf(NUMERALS, text).map(({ match, start, end }) => {
    return { digits: match[0], spelled: false, start, end };
  });
  return withGaps(text, groups);
}

/** に, ご, 一 and "one" are everywhere, so words count as digits only in company. */
function isNumber(chain) {
  const digits = chain.map((group) => group.digits).join('');
  return digits.length >= 3 || /^0[36]$/.test(digits) || chain.some((group) => !group.spelled);
}

/** Like `readNumerals`, with digits in kanji, kana and English too. Each word is a group. */
export function readAllDigits(text) {
  const chains = [];
  let previous;
  for (const { match, start, end } of matchesOf(ANY_DIGITS, text)) {
    const gap = gapBetween(text, previous, start);
    previous = { digits: valueOf(match), spelled: !match[1], start, end, gap };
    if (isApart(previous)) chains.push([previous]);
    else chains[chains.length - 1].push(previous);
  }
  return withGaps(text, chains.filter(isNumber).flat());
}

export const hasDigits = (text) => readAllDigits(text).length > 0;
