// Joins tokens into mentions. A mention is an unbroken run such as 「月曜か火曜の夜、土曜の10時」.
import { JAPANESE } from './patterns.js';

const CONTEXT_LENGTH = 120;
const SENTENCE_END = /[。!?\n]|(?<!\.|\bmrs?|\bms)\.(?= |$)/;

function runsOf(tokens) {
  const runs = [];
  for (const token of tokens) {
    const refersBack = token.toSpoken && token.toSpoken !== 'same';
    if (token.link && !refersBack && runs.length > 0) runs.at(-1).push(token);
    else runs.push([token]);
  }
  return runs;
}

/**
 * Each mention has its tokens, and the words `before` and `after` it as far as the next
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
    const isJapanese = JAPANESE.test(before + text.slice(run[0].start, run.at(-1).end) + after);
    // "Mornings are fine, apart from Mondays" refuses Mondays.
    const isException = !isJapanese && run[0].except && at > 0 && lead.length === 1;
    if (isException) run[0].except = undefined;
    return {
      tokens: run,
      stance: undefined,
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
