// Joins tokens into mentions. A mention is an unbroken run such as 「月曜か火曜の夜、土曜の10時」, and
// its choices are the pairs of days and times in it: { days, times, exceptDays, exceptTimes }.

const CONTEXT_LENGTH = 120;
const SENTENCE_END = /[。!?\n]|(?<!\.|\bmrs?|\bms)\.(?= |$)/;
const DAY_FIELDS = [
  'inDays',
  'fromSpoken',
  'week',
  'inMonths',
  'month',
  'date',
  'weekdays',
  'portion',
];

const has = (term, field) => term[field] !== undefined;
const namesDay = (term) => ['inDays', 'date', 'weekdays'].some((field) => has(term, field));
const defined = (token) =>
  Object.fromEntries(Object.entries(token).filter(([, value]) => value !== undefined));

/** Whether the token says more about the same day, as 火曜 does after 来週, or (日) after 1/17. */
function refines(term, token) {
  if (token.link === 'or' || token.link === 'to' || Boolean(term.except) !== Boolean(token.except))
    return false;
  if (term.broad && token.weekdays)
    return token.link === 'tight' && token.weekdays.every((one) => term.weekdays.includes(one));
  if (DAY_FIELDS.some((field) => has(term, field) && has(token, field))) return false;
  if (token.link === 'tight' || !namesDay(term) || !namesDay(token)) return true;
  return has(term, 'weekdays') && has(token, 'date');
}

/** Cuts a run wherever a new day or time is listed. Each piece has at most one day or range of days. */
function piecesOf(tokens) {
  const pieces = [];
  for (const token of tokens) {
    let piece = pieces.at(-1);
    const open = () => {
      piece = { times: [], timeFirst: token.type === 'time', link: token.link };
      pieces.push(piece);
    };
    if (token.type === 'time') {
      const last = piece?.times.at(-1);
      const narrows = token.link === 'comma' && (!last || (last.hour === undefined && !token.part));
      const goesOn = token.link === 'tight' || token.link === 'to' || narrows;
      if (!piece || !goesOn || (token.except && last)) open();
      piece.times.push(token);
      continue;
    }
    const term = piece?.day?.until ?? piece?.day;
    const isClosed = piece?.times.length > 0 && !piece.timeFirst;
    // After its time, a day can still gain a week: "Tuesday at 3 next week".
    if (
      term &&
      refines(term, token) &&
      (!isClosed || (token.link === 'tight' && !namesDay(token)))
    ) {
      if (term.broad && token.weekdays) Object.assign(term, { broad: false, repeats: false });
      Object.assign(term, { weekLast: has(token, 'week') }, defined(token));
      continue;
    }
    if (term && token.link === 'to' && !isClosed) {
      piece.day.until = defined(token);
      continue;
    }
    const followsTime = piece && !term && (token.link === 'tight' || token.link === 'comma');
    if (!followsTime) open();
    piece.day = defined(token);
  }
  return pieces;
}

const isExcepted = (day) => Boolean(day.except || day.until?.except);

/** 以外 covers the list before it, and "except" the list after it. */
function spreadExceptions(pieces, isJapanese) {
  const ordered = isJapanese ? [...pieces].reverse() : pieces;
  ordered.forEach((piece, at) => {
    const neighbour = ordered[at - 1];
    if (!piece.day || !neighbour?.day || !isExcepted(neighbour.day)) return;
    const { link } = isJapanese ? neighbour : piece;
    if (link !== 'tight' && !piece.day.broad && piece.times.length === 0) piece.day.except = true;
  });
}

/** Lets listed days share their times, and listed times their days. */
function choicesOf(pieces) {
  const choices = [];
  const exceptDays = [];
  let choice;
  for (const { day, times, timeFirst } of pieces) {
    const excepted = day && isExcepted(day);
    const days = day && !excepted ? [day] : [];
    if (excepted) exceptDays.push(day);
    const isFull = choice?.days.length > 0 && choice.times.length > 0;
    const sharesTimes = choice?.timeFirst && times.length === 0;
    // In 「土曜か平日の夜」 the evening is the weekdays' alone.
    const standsApart = choice?.days.length > 0 && day?.broad && times.length > 0 && !excepted;
    if (!choice || (days.length > 0 && ((isFull && !sharesTimes) || standsApart))) {
      choice = { days: [], times: [], exceptTimes: [], exceptDays, timeFirst };
      choices.push(choice);
    }
    choice.days.push(...days);
    if (times.length > 0)
      choice[times.some(({ except }) => except) ? 'exceptTimes' : 'times'].push(times);
  }
  return choices;
}

function runsOf(tokens) {
  const runs = [];
  for (const token of tokens) {
    if (token.link && !token.toSpoken?.match(/after|before|rest/) && runs.length > 0)
      runs.at(-1).push(token);
    else runs.push([token]);
  }
  return runs;
}

/**
 * Each mention has its tokens and choices, and the words `before` and `after` it as far as the next
 * mention or the edge of the sentence. `above` and `below` are the whole sentences in between.
 */
export function mentionsIn(text, tokens) {
  const runs = runsOf(tokens);
  const gaps = [...runs, null].map((run, at) =>
    text.slice(runs[at - 1]?.at(-1).end ?? 0, run?.[0].start ?? text.length),
  );
  const cuts = gaps.map((gap) => gap.split(SENTENCE_END));
  let sentence = 0;
  return runs.map((run, at) => {
    const [lead, tail] = [cuts[at], cuts[at + 1]];
    if (lead.length > 1) sentence += 1;
    const before = lead.at(-1).slice(-CONTEXT_LENGTH);
    const after = tail[0].slice(0, CONTEXT_LENGTH);
    const isJapanese = /[ぁ-ヶ一-鿿]/.test(
      before + text.slice(run[0].start, run.at(-1).end) + after,
    );
    // "Mornings are fine, apart from Mondays" refuses Mondays.
    const isException = !isJapanese && run[0].except && at > 0 && lead.length === 1;
    if (isException) run[0].except = false;
    const pieces = piecesOf(run);
    spreadExceptions(pieces, isJapanese);
    return {
      tokens: run,
      choices: choicesOf(pieces),
      isJapanese,
      isException,
      sentence,
      before,
      after,
      opensSentence: at === 0 || lead.length > 1,
      endsSentence: at === runs.length - 1 || tail.length > 1,
      isQuestion: gaps[at + 1][tail[0].length] === '?',
      above: lead.slice(at === 0 ? 0 : 1, -1).filter((one) => one.trim()),
      below: tail.slice(1, at === runs.length - 1 ? undefined : -1).filter((one) => one.trim()),
    };
  });
}
