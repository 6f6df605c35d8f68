// Finds the words for days and times, with what is attached to each and how it joins the one before.
import { CLOCK_WORDS } from './clockWords.js';
import { DAY_WORDS } from './dayWords.js';
import { anyOf, pattern } from './patterns.js';

/** Days multiply times, so a bound on the words keeps the work in step with the text's length. */
const MOST_TOKENS = 150;
const AFFIX_LENGTH = 40;

const NUMBER = [
  /(\d+)/,
  (digits) => (digits.length > 2 ? null : { type: 'number', value: +digits }),
];

let nextGroup = 1;
const RULES = [...DAY_WORDS, ...CLOCK_WORDS, NUMBER].map(([{ source }, read]) => {
  const first = nextGroup;
  nextGroup += new RegExp(`${source}|`).exec('').length;
  return { source, read, first, end: nextGroup };
});
const WORD = new RegExp(RULES.map(({ source }) => `(${source})`).join('|'), 'g');

const VAGUE =
  /ごろ|頃|くらい|ぐらい|あたり|辺り|前後|ちょうど|の?(?:間|あいだ)|にかけて|の?時間帯?|の(?:どこか|うち)|の?遅め|の?早め| ?-?ish\b| sharp\b| or so\b/;
const SUFFIXES = [
  ['deadline', /までに|迄に|中に(?!お?話|お?時間|[1一]度|お?電話)/],
  [
    'after',
    /以降|以後|いこう|より(?:後|あと)|(?:過ぎ|すぎ)(?=なら|でしたら|であれば|は)| (?:onwards?|or later|and (?:after|later))\b/,
  ],
  ['before', /まで|迄|以前|より前|(?<=時)前| or earlier\b/],
  ['from', /から|より| ?~|[-ー](?![ ]?[a-z]{5})/],
  [
    'except',
    /以外(?![はだ]と?(?:難し|厳し|無理|ダメ|だめ|ng|埋ま|空いて(?:い|おり)?(?:な|ませ)))|を(?:除|のぞ)(?:いて|けば|く|き)/,
  ],
  ['within', /台/],
  ['vague', anyOf(VAGUE, /過ぎ|すぎ|\(祝\)|中(?![一-鿿\d])/)],
].map(([mark, words]) => [mark, pattern`^${words}`]);

const PREFIXES = [
  ['except', /\b(?:except(?: for)?|apart from|other than|excluding|(?<=day |time )but(?: not)?) /],
  ['deadline', /\b(?:by|due|since) /],
  ['after', /\b(?:after|past|later than) /],
  ['before', /\b(?:before|until|till?|up to|earlier than) |(?<![ぁ-んー])~ ?/],
  ['since', /\b(?:from|starting) /],
  ['between', /\bbetween /],
  ['at', /\b(?:at|(?<!'m |'re |be |am |are |you |ly )around|(?<!how |what )about) |@ ?/],
  [
    'vague',
    /\b(?:on|in|the|this|coming|all|during|over|either|both|(?<!have |got )(?:some|any) ?time) |今度の|次の|この/,
  ],
].map(([mark, words]) => [mark, pattern`${words}$`]);

const ALL_DAY = /終日|いつでも|all day|any ?time/;
const LINKS = [
  ['tight', /^ ?(?:(?:は|だと|ですと|なら|でしたら|であれば)[、,]?|の|も|of|[(:)】\]-])? ?$/],
  ['to', /^ (?:to|through|thru) $/],
  ['comma', /^\)? ?[、,] ?$/],
  [
    'or',
    pattern`^(?:[はの ]?${ALL_DAY})?\)? ?[、,]? ?(?:か|と|や|とか|も|または|又は|もしくは|あるいは|および|及び|でも|or|and|[・/&、,])[、,]? ?$`,
  ],
];

/** Marks the token with the affixes at the edge of `text`, and says how long they are. */
function takeAffixes(token, text, affixes, rest) {
  let left = text;
  for (;;) {
    const found = left && affixes.find(([, words]) => words.test(left));
    if (!found) return text.length - left.length;
    const [affix] = found[1].exec(left);
    token[found[0]] = affix.trim().replace(/^[-ー]$/, '~');
    left = rest(left, affix.length);
  }
}

function findWords(text) {
  const words = [];
  for (const match of text.matchAll(WORD)) {
    const { read, first, end } = RULES.find((rule) => match[rule.first] !== undefined);
    const word = read(...match.slice(first + 1, end));
    if (word) words.push({ ...word, start: match.index, end: match.index + match[0].length });
    if (words.length === MOST_TOKENS) break;
  }
  return words;
}

function attach(text, tokens) {
  tokens.forEach((token, at) => {
    const previous = tokens[at - 1];
    const lead = text.slice(Math.max(previous?.end ?? 0, token.start - AFFIX_LENGTH), token.start);
    token.start -= takeAffixes(token, lead, PREFIXES, (left, size) => left.slice(0, -size));
    const limit = Math.min(tokens[at + 1]?.start ?? text.length, token.end + AFFIX_LENGTH);
    // A spaced dash is a range only between two tokens.
    const tail = text.slice(token.end, limit).replace(/^ - ?$/, (dash) => '~'.padEnd(dash.length));
    token.end += takeAffixes(token, tail, SUFFIXES, (left, size) => left.slice(size));
    const gap = previous && text.slice(previous.end, token.start);
    token.link = previous && LINKS.find(([, words]) => words.test(gap))?.[0];
  });
}

const MOVED_TO = /^(?:に|へ)(?:変更|変え|ずら|して|移|延期|繰り)/;
const MOVED_FROM = /\b(?:mov|chang|reschedul|push|switch|shift|postpon)[a-z' ]{1,30}$/;

/** Turns the link into `to` wherever two tokens are the ends of a range. */
function markRanges(text, tokens) {
  for (let at = 1; at < tokens.length; at += 1) {
    const [previous, token] = [tokens[at - 1], tokens[at]];
    const opened = previous.from || ((previous.since || previous.after) && token.before);
    if (opened && token.link === 'tight' && !(token.from && previous.from)) token.link = 'to';
    if (previous.between && token.link === 'or') token.link = 'to';
  }
  // "From Tuesday to Wednesday" is no range where something is being moved.
  let start = 0;
  tokens.forEach((token, at) => {
    if (!token.link) start = at;
    if (token.link !== 'to') return;
    let last = at;
    while (tokens[last + 1]?.link === 'tight') last += 1;
    const lead = text.slice(Math.max(0, tokens[start].start - AFFIX_LENGTH), tokens[start].start);
    const isMove = MOVED_FROM.test(lead) && !/ to $/.test(lead);
    if (isMove || MOVED_TO.test(text.substr(tokens[last].end, 4))) {
      token.link = undefined;
      tokens[at - 1].from = false;
      tokens[at - 1].replaced = true;
    }
  });
}

const INVITES_HOUR = /\b(?:about|make it|say|do|for|to|is|does|would|maybe) $/;
const ENDS_HOUR =
  /^(?: ?(?:[?!,。\n)]|\.(?!\d)|$)| (?:is|works?|would|then|if|please|instead|ok|okay|be|suits?|sounds?|for|but|so|i|should|to|at|in)\b)/;

/** A bare number is a date or an hour by the company that it keeps, or else nothing. */
function readNumber(text, token, previous, next) {
  const { value } = token;
  const isListed = (link) => link && link !== 'tight';
  const isHour = (other) => other.hour !== undefined;
  const isAtOnDay = token.at && token.link && previous.type === 'day';
  const ends = next?.link || isAtOnDay || ENDS_HOUR.test(text.substr(token.end, 12));
  const asDate = { type: 'day', date: value };
  const asHour = value <= 29 && { type: 'time', hour: value, minute: 0 };
  if (isListed(next?.link) && isHour(next) && !(isListed(token.link) && previous.date))
    return asHour;
  const counts = /^[a-z%点人名回年歳分件個つ]/.test(text.substr(token.end, 1));
  if (isListed(token.link) && !counts && !token.at) {
    if (previous.date && (ends || !/ /.test(text[token.end]))) return asDate;
    if (isHour(previous) && (ends || token.link === 'to')) return asHour;
  }
  const lead = text.slice(Math.max(0, token.start - 10), token.start);
  const isPlaced =
    token.at ||
    /ish/.test(token.vague) ||
    token.after ||
    token.before ||
    token.since ||
    token.between;
  const followsDay =
    token.link && previous.type !== 'number' && !isHour(previous) && !/[ぁ-ん]/.test(lead);
  const leadsDay = next?.link === 'tight' && /^ (?:on|to|this|in)/.test(text.substr(token.end, 5));
  return ends && (isPlaced || followsDay || leadsDay || INVITES_HOUR.test(lead)) && asHour;
}

export function tokenize(text) {
  const tokens = findWords(text);
  attach(text, tokens);
  markRanges(text, tokens);
  // Backwards first, so that in 12、13、14日 each number learns from the one after it.
  for (let at = tokens.length - 2; at >= 0; at -= 1) {
    const [token, next] = [tokens[at], tokens[at + 1]];
    const isListed = token.type === 'number' && next.link && next.link !== 'tight';
    if (isListed && next.date && !next.month && !token.at)
      Object.assign(token, { type: 'day', date: token.value });
  }
  tokens.forEach((token, at) => {
    if (token.type !== 'number') return;
    Object.assign(token, readNumber(text, token, tokens[at - 1], tokens[at + 1]));
    if (token.type === 'number' && tokens[at + 1]) tokens[at + 1].link = undefined;
  });
  return tokens.filter(({ type }) => type !== 'number');
}
