// Finds the words for days and times in a text, and any short number that may turn out to be one.
import { CLOCK_WORDS } from './clockWords.js';
import { ENGLISH_DAY_WORDS, JAPANESE_DAY_WORDS } from './dayWords.js';

/** Days multiply times, so a bound on the words keeps the work in step with the text's length. */
const MOST_WORDS = 120;

/** Most of a message is passed over here, without trying each rule. "Tonight" is two words. */
const NO_WORD_STARTS = /[ ,.'、。?!のをがでまんっうたてとなりるれいく]|(?<=[a-z])(?!ni)[a-z]/;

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
});

/** One pattern for all the rules, in which the group that matched says which rule it was. */
function scannerOf(rules) {
  const bare = ([{ source }]) =>
    `(${source.replace(/\\.|\[(?:\\.|[^\]])*\]|(\((?!\?))/g, (all, open) => (open ? '(?:' : all))})`;
  return {
    finder: new RegExp(`(?!${NO_WORD_STARTS.source})(?:${rules.map(bare).join('|')})`, 'g'),
    rules: rules.map(([{ source }, read]) => ({ exact: new RegExp(source, 'y'), read })),
  };
}

const ANY_LANGUAGE = scannerOf([
  ...JAPANESE_DAY_WORDS,
  ...ENGLISH_DAY_WORDS,
  ...CLOCK_WORDS,
  NUMBER,
]);
const WITHOUT_ENGLISH_DAYS = scannerOf([...JAPANESE_DAY_WORDS, ...CLOCK_WORDS, NUMBER]);

export function findWords(text) {
  const { finder, rules } = /[a-z]/.test(text) ? ANY_LANGUAGE : WITHOUT_ENGLISH_DAYS;
  const tokens = [];
  finder.lastIndex = 0;
  while (tokens.length < MOST_WORDS) {
    const match = finder.exec(text);
    if (!match) break;
    const { exact, read } = rules[match.indexOf(match[0], 1) - 1];
    exact.lastIndex = match.index;
    const word = read(...exact.exec(text).slice(1));
    if (word) tokens.push(Object.assign(blankToken(match.index, finder.lastIndex), word));
  }
  return tokens;
}
