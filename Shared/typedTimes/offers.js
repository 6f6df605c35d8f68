// Reads judged mentions in order, filling what each leaves unsaid from those before it.
// A reading is { days, spans }: each of those spans on each of those days.
import { spansOf, WHOLE_DAY, without } from './clock.js';
import { comingDays, daysOf } from './days.js';

const HABIT =
  /いつも|だいたい|大体|たいてい|大抵|基本|普段|ふだん|\b(?:usually|generally|normally|always|typically)\b/;
const ANY_DAY =
  /^(?:なら|でしたら|であれば|だと|ですと|は|が)|\b(?:are|is|works?|free|available)\b/;
const ASKS_FOR_START =
  /^ ?(?:で|は|に|とか|など|の)?、?(?:お願い|おねがい|いかが|どう|よろし|しま|\d+ ?分|開始|スタート|$)/;
const STAYS_FREE = /^(?:なら|でしたら|であれば|は|が|、)?(?:[空あ]いて|いつでも|ずっと|何時)/;
const MINUTES_A_DAY = 24 * 60;

/** 「21時〜」 is from then on unless it is asked for. 「21時から」 is a start unless one stays free. */
function opensWindow(mention, clock) {
  const after = clock === mention.tokens.at(-1) ? mention.after : '';
  if (clock.from === '~') return !after || !ASKS_FOR_START.test(after);
  return STAYS_FREE.test(after);
}

const overlaps = ([from, to], [first, last]) => from <= last && first <= to;

/** The days for a time that names none. */
function impliedDays(mention, spans, { today, minute, spoken, earlier }) {
  if (spoken.length > 0) return spoken;
  const fitting = earlier.filter(({ span }) => span && spans.some((one) => overlaps(one, span)));
  const known = fitting.length > 0 ? fitting : earlier;
  if (known.length > 0) return [...new Set(known.map(({ day }) => day))];
  const isWindow = spans.every(([from, to]) => from < to);
  const around = mention.isJapanese ? mention.after : mention.before + mention.after;
  if (isWindow && (ANY_DAY.test(around) || HABIT.test(mention.before))) return comingDays(today);
  return [spans.some(([, to]) => to >= minute) ? today : today + 1];
}

function readChoice(choice, mention, talk) {
  const { today, minute, earlier } = talk;
  const scene = {
    ...talk,
    offered: earlier.map(({ day }) => day),
    isHabit: HABIT.test(mention.before + mention.after),
  };
  const named = daysOf(choice.days, scene);
  const hasDay = choice.days.length > 0;
  const isToday = hasDay && named.days.length === 1 && named.days[0] === today;
  const earlierSpans = earlier.flatMap(({ span }) => (span ? [span] : []));
  const spansIn = (times) =>
    times.reduce((found, tokens) => {
      const refersBack = !hasDay || tokens.some(({ toSpoken }) => toSpoken) || talk.replaced;
      const lately = talk.spans.length > 0 ? talk.spans : earlierSpans.slice(0, 8);
      // 「夜9時か10時」 is all in the evening, but "9pm or 10am" says otherwise.
      const isListed = found.length > 0 && times[0].some(({ half }) => half);
      return found.concat(
        spansOf(tokens, {
          spoken: isListed ? found.slice(-1) : refersBack ? lately : [],
          earliest: isToday ? minute : 0,
          opensWindow: (clock) => opensWindow(mention, clock),
        }),
      );
    }, []);

  const hasTime = choice.times.length > 0;
  const spans = without(hasTime ? spansIn(choice.times) : [WHOLE_DAY], spansIn(choice.exceptTimes));
  const excepted = daysOf(choice.exceptDays, { ...scene, ...named, isHabit: true }).days;
  let { days } = named;
  // 「それ以外」 after days alone means the other days.
  if (talk.spans.length === 0 && mention.tokens[0].toSpoken === 'rest')
    excepted.push(...talk.spoken);
  const isOpen =
    excepted.length > 0 &&
    (talk.spoken.length < 2 || talk.spoken.every((day) => excepted.includes(day)));
  if (!hasDay) days = isOpen ? comingDays(today) : impliedDays(mention, spans, talk);
  return {
    ...named,
    days: days.filter((day) => !excepted.includes(day)),
    spans,
    hasDay,
    hasTime,
    isFloating: !hasDay && talk.spoken.length === 0 && hasTime,
    mention,
  };
}

/** Whether the next mention goes on speaking of this one's day. */
const passesOn = (mention, next) =>
  !mention.tokens.some(({ past }) => past) &&
  (next?.sentence === mention.sentence
    ? !/ありがと|thank/.test(mention.after + mention.before)
    : mention.stance !== 'aside');

function readAll(mentions, clock) {
  const readings = [];
  let talk = { ...clock, spoken: [], spans: [] };
  mentions.forEach((mention, at) => {
    const before = talk;
    for (const choice of mention.choices) {
      const reading = readChoice(choice, mention, talk);
      const { days, spans, hasDay, hasTime, monday, anchor } = reading;
      // 「火曜21時ではなく水曜で」 keeps the time.
      if (!hasTime && talk.replaced && talk.spans.length > 0) reading.spans = talk.spans;
      readings.push(reading);
      const isWeekRefused = mention.stance === 'refusal' && days.length > 2;
      talk = {
        ...clock,
        spoken: hasDay ? days : talk.spoken,
        spans: hasTime ? spans : hasDay ? [] : talk.spans,
        monday: isWeekRefused ? undefined : monday,
        anchor,
        replaced: mention.stance === 'replaced',
      };
    }
    if (!passesOn(mention, mentions[at + 1])) talk = before;
  });
  return readings;
}

/** Whether `next` says more exactly what `reading` began: 「明日は空いています。21時はどうですか」. */
function isNarrowedBy(reading, next) {
  if (next.days.length === 0 || !next.days.every((day) => reading.days.includes(day))) return false;
  if (!reading.hasTime) return next.hasTime || next.days.length < reading.days.length;
  const isPartOfDay = reading.mention.tokens.every(({ hour }) => hour === undefined);
  const isWithin = (one) => reading.spans.some((span) => overlaps(one, span));
  return isPartOfDay && !next.hasDay && next.spans.every(isWithin);
}

/** Drops each offer that the next one narrows, and gives a time to the days that follow it. */
function narrow(offers) {
  return offers.filter((offer, at) => {
    const next = offers[at + 1];
    if (!next || next.mention === offer.mention) return true;
    if (!offer.isFloating || next.hasTime) return !isNarrowedBy(offer, next);
    next.spans = offer.spans;
    return false;
  });
}

/** An offer loses what is refused, unless that is all of it: 「平日は無理ですが金曜なら」. */
function lessRefusals({ days, spans, hasDay }, refusals) {
  const slots = (refused) =>
    days.flatMap((day) => {
      const taken = refused.filter(
        (one) => one.days.includes(day) && (one.hasTime || hasDay || days.length > 1),
      );
      const closed = taken.flatMap((one) => (one.hasTime ? one.spans : [[0, 2 * MINUTES_A_DAY]]));
      return without(spans, closed).map((span) => ({ day, span }));
    });
  const left = slots(refusals);
  return left.length > 0 ? left : slots([]);
}

/**
 * The `{ day, span }` pairs on offer. `clock` has `today`, the `minute` of it, and the pairs
 * offered in an `earlier` message, whose span may be unknown.
 */
export function offersIn(mentions, clock) {
  const readings = readAll(mentions, clock);
  const taking = (stance) => readings.filter(({ mention }) => mention.stance === stance);
  const refusals = taking('refusal');
  return narrow(taking('offer')).flatMap((offer) => {
    // 「では木曜で」 takes the times that were offered for that day.
    const isPick = !offer.hasTime && offer.days.length === 1 && offer.spans[0] === WHOLE_DAY;
    const picked = isPick
      ? clock.earlier.filter(({ day, span }) => span && day === offer.days[0])
      : [];
    return picked.length > 0 ? picked : lessRefusals(offer, refusals);
  });
}
