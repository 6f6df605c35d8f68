// Finds the words for days and times in a text, and any short number that may turn out to be one.
import { CLOCK_WORDS } from './clockWords.js';
import { ENGLISH_DAY_WORDS, JAPANESE_DAY_WORDS } from './dayWords.js';

/** Days multiply times, so a bound on the words keeps the work in step with the text's length. */
const MOST_WORDS = 120;

/** Most of a message is passed over here, without trying each rule. "Tonight" is two words. */
const NO_WORD_STARTS = /[のをがでまんっうたてなりるれいく]|(?<=[a-z])(?!ni)[a-z]/;

const NUMBER = [
  /(\d+)/,
  (digits) => (digits.length > 2 ? null : { type: 'number', value: +digits }),
];

/** Every token has every field, because one shape is several times quicker to read than many. */
const blankToken = (start, end) => ({
  start,
  end,
  type: undefined,
  value: undefined,
  // A day.
  past: undefined,
  inDays: undefined,
  fromSpoken: undefined,
  week: undefined,
  inMonths: undefined,
  year: undefined,
  month: undefined,
  date: undefined,
  weekdays: undefined,
  holiday: undefined,
  nth: undefined,
  portion: undefined,
  broad: undefined,
  repeats: undefined,
  // A time.
  hour: undefined,
  minute: undefined,
  half: undefined,
  part: undefined,
  toSpoken: undefined,
  // What tokens.js finds around it, and what choices.js joins to it.
  deadline: undefined,
  after: undefined,
  before: undefined,
  from: undefined,
  since: undefined,
  between: undefined,
  except: undefined,
  within: undefined,
  at: undefined,
  vague: undefined,
  replaced: false,
  link: undefined,
  until: undefined,
  weekLast: false,
  framed: false,
});

const RULES_A_GROUP = 8;
const GROUP_OPENING = /\\.|\[(?:\\.|[^\]])*\]|(\((?!\?))/g;
const withoutGroups = ([{ source }]) =>
  source.replace(GROUP_OPENING, (all, opening) => (opening ? '(?:' : all));

/** One pattern for all the rules. Captures are dear, so each stands for a few rules to try in turn. */
function scannerOf(rules) {
  const groups = [];
  for (let at = 0; at < rules.length; at += RULES_A_GROUP) {
    groups.push(rules.slice(at, at + RULES_A_GROUP));
  }
  const sources = groups.map((group) => `(${group.map(withoutGroups).join('|')})`);
  // A word can only start with a letter that some rule spells out. The app's bundler writes each as
  // an escape.
  const letters = [...new Set(sources.join('').match(/[ぁ-ヶ一-鿿]|\\u[\da-f]{4}/gi))].join('');
  const start = `(?=[\\d(a-z${letters}])(?!${NO_WORD_STARTS.source})`;
  return {
    finder: new RegExp(`${start}(?:${sources.join('|')})`, 'g'),
    groups: groups.map((group) =>
      group.map(([{ source }, read]) => ({ exact: new RegExp(source, 'y'), read })),
    ),
  };
}

function readWord(rules, text, start) {
  for (const { exact, read } of rules) {
    exact.lastIndex = start;
    const match = exact.exec(text);
    if (match) return read(match[1], match[2], match[3], match[4]);
  }
  return null;
}

const ANY_LANGUAGE = scannerOf([
  ...JAPANESE_DAY_WORDS,
  ...ENGLISH_DAY_WORDS,
  ...CLOCK_WORDS,
  NUMBER,
]);
const WITHOUT_ENGLISH_DAYS = scannerOf([...JAPANESE_DAY_WORDS, ...CLOCK_WORDS, NUMBER]);

export function findWords(text) {
  const { finder, groups } = /[a-z]/.test(text) ? ANY_LANGUAGE : WITHOUT_ENGLISH_DAYS;
  const tokens = [];
  finder.lastIndex = 0;
  while (tokens.length < MOST_WORDS) {
    const match = finder.exec(text);
    if (!match) break;
    const word = readWord(groups[match.indexOf(match[0], 1) - 1], text, match.index);
    if (word) tokens.push(Object.assign(blankToken(match.index, finder.lastIndex), word));
  }
  return tokens;
}
