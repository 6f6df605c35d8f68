import { FILE_EXTENSION } from './domains.js';
import { anyOf, matchesOf, pattern, scanner, textAfter, textBefore } from './patterns.js';
import { SERVICE } from './services.js';

const WORD = scanner`(?<!\w) (@\s?)? (\w(?:[\w.-]{1,38}\w|\w)(?:\#\d{4})?)`;

/** Names that parents mention beside an app, and answers that are no name: "my ID is private". */
const EVERYDAY_WORD = pattern`^${anyOf`
  (?:iphone|ipad|ios|android|pixel|windows|office|switch|covid|sapix|toefl|toeic|eiken|top|no|lv|vol|ver)[.-]?\d{0,4}
  (?:grade|year|class|level|room|step|part|unit|day|week|page|gate|exit|line|zone|form)[.-]?\d{1,4}[a-z]?
  (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[.-]?\d{1,4}(?:st|nd|rd|th)?
  [\d.-]{1,12}(?:[ap]\.?m|st|nd|rd|th|yen|jpy|min|mins|hrs?|[kcm]m|[gm]b|ish|jst|years?|days?|pts?)
  ${SERVICE} youtube zoom teams google classroom classi slack gmail yahoo
  outlook icloud docomo softbank chrome chromebook safari e-?mail wi-?fi k-?pop online offline
  private secret public personal fine okay free busy full down slow same different wrong correct
  empty blank off not the also just only still here there mine better easier best good great
  new old quiet active inactive broken hidden unknown invalid unavailable enough
  well official popular never always often seldom sometimes already back now
  [a-z]{2,12}(?:ed|(?<!i|el)ly|ful|less|[ai]ble|ous|ive|[a-z]ing)
  [\w.-]{1,40}\.${FILE_EXTENSION}
`}$`;

/** No dictionary has it: "hanako_mama", "dummykakao00", "123abcde", "taro#1234". */
const isCoined = (name) =>
  /[a-z\d]_|_[a-z]|#/i.test(name) ||
  /[a-z]{3}[.-]?\d|\d[a-z]{3}/.test(name) ||
  /^[a-z]{1,2}\d{4}/.test(name);

/** "hanako.mama", unless a sentence runs on from it as in "thanks.it helps". */
const isDotted = (name, after) =>
  /^[a-z]{3,20}\.(?!com|net|jp)[a-z]{1,20}$/.test(name) && !/^ (?!at |on )[a-z]/i.test(after);

/**
 * The Latin words in `text` that could be somebody's account, each with the words around it.
 * Whether one is an account depends on those words, which email.js and handle.js judge.
 */
export function readAccountNames(text) {
  return matchesOf(WORD, text)
    .filter(({ match }) => match[2].length >= 4 && !EVERYDAY_WORD.test(match[2]))
    .map(({ match: [, atSign, name], start, end }) => ({
      name,
      start,
      end,
      hasAtSign: Boolean(atSign),
      hasLetters: /[a-z]/i.test(name),
      coined: /[a-z]/i.test(name) && isCoined(name),
      dotted: isDotted(name, textAfter(text, end)),
      before: textBefore(text, start),
      after: textAfter(text, end),
    }));
}

const CLAUSE_ENDS = pattern`^(?:$ | \s?(?!ばかり|だけ|しか|など|とか|中心)[^\sa-z\d'がのやも] | \s(?:if|so|and|on|please|btw)\b)`;

/** A name ends its clause, where a word in a sentence runs on: "LINE is great for…", "storiesが". */
export const standsAlone = (after) => CLAUSE_ENDS.test(after);
