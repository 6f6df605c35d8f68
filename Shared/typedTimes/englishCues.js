// What the English around a mention says about it. The mention stands in its clause as "§".
import { anyOf, pattern } from './patterns.js';

const CLAUSE =
  /[,;:()]| - |\b(?=(?:but|so|though|although|however|because|since|while|if|unless|when)\b|(?:and|or|as) (?:i|we|you|my|it|then|free|busy|not)\b)/;
const SOFT =
  /(?:(?:also|both|all|either|still|really|usually|generally|normally|probably|definitely|actually|totally|completely|perfectly|absolutely|pretty|mostly|always|just|much|more|most|wide|the|a|only|quite|fairly|very|typically|then|be|would|should|will|could|might|may|to|'d|'ll) )*/;
const GOOD =
  /(?:fine|good|great|ok|okay|perfect|ideal|best|better|easier|easiest|convenient|possible|doable|free|open|clear|available|all ?right|lovely|preferable|an option)\b(?! (?:day|weather|for (?:the|a) ))/;
const WE =
  /\b(?:i|we|you|both of us|my (?:schedule|calendar|diary))(?:'m|'re|'ll|'d|'s| am| are| is| guys| both| all)? /;
const MEET =
  /(?:talk|chat|speak|call|ring|phone|meet|meeting|appointment|get together|catch up|discuss|come (?:by|over|in|to)|come(?= §)|stop by|drop by|visit|see (?:you|me)|schedule|reschedule|fit you in|hop on|jump on|connect)\b/;
const WISH =
  /\b(?:can|could|shall|should we|may i|let's|let us|why don't we|why not|able to|(?:like|love|happy|glad|want|hoping|possible|ok|okay|convenient|free|prefer) to|up for|would you mind|(?:how|what) about)\b/;

const REFUSAL = anyOf(
  /\b(?:can't|cannot|can not|couldn't|won't|unable|(?<!why )don't|doesn't|isn't|aren't|wouldn't|(?<!why |if )not|never|no good|no longer)\b(?! (?:mind|a problem|too (?:late|early)|have (?:any|other) plans|busy))/,
  /(?<!not |n't )\b(?:busy|away|booked|unavailable|tied up|swamped|packed|full|tough|tricky|difficult|hard|tight|impossible|bad|cancel|travell?ing|on (?:holiday|vacation|leave|a trip)|working)\b/,
  /(?:\bis|\bare|'m|'re|'s|\bbe) out\b|§ (?:is|would be) (?:a (?:bit|little) )?(?:too )?(?:late|early)|§ (?:no|ng)\b/,
);
const BUSY =
  /\b(?:have|got|in|at) (?:a |an |another |other |some )?(?:\w+ )?(?:meetings?|appointment|plans|work|conflict|commitment)\b|\b(?:i|we) work\b/;
const AVAILABLE = anyOf(
  pattern`${WE}${SOFT}(?:free|available|around|open|flexible|good|fine|ok|okay|home|at home)\b(?! (?:to (?!${MEET})|at \w|with (?!§|either|any)))`,
  pattern`^ ?(?:(?:and|but|or) )?${SOFT}(?:free|available) §`,
  /\b(?:have|got|spare|make|find) (?:some |any |a |an |a little |a bit of |free |the )*(?:time|slot|opening|availability|moment|few minutes|window|gap|\d+ min\w*|half an hour|hour)\b(?! (?:off|difference|to (?!talk|chat|speak|meet|discuss)))/,
  /\bhave nothing (?:on|planned|scheduled)|\bdon't have (?:any|other) plans|\b(?:'m|am) not busy/,
);
const SUITS = anyOf(
  pattern`§ ?(?:\w+ (?=is|works))?${SOFT}(?:works?\b|suits?\b|(?:is|are|'s|be|looks?|sounds?|seems?) ${SOFT}${GOOD}|it is\b|${GOOD}(?: for| with| by|$))`,
  pattern`\b(?:would|does|will|is|are|could|might) § ${SOFT}(?:work|suit|do\b|sound|${GOOD})`,
  /\b(?:how|what) about (?:(?:if )?we (?:do|say|try) |instead |maybe |for |doing |trying )?§(?!'s)|\bhow(?:'s| is| does| would| are) § ?(?:for you|sounds?|looks?|looking|works?|$)/,
  /\b(?:can|could|let's|shall we|why don't we|happy to|'ll|will|rather) (?:(?:i|we|you|also|only|probably|just|still|maybe|definitely) )*(?:do|make|manage|say|try|take|go with|go for|aim for|plan (?:on|for)|start|pencil in|book|set)(?: it| that| this)?(?: for)? §/,
  /\b(?:make (?:it|that)|prefer|suggest|propose|i meant?|thinking(?: of)?|put me down for|pencil you in(?: for)?) §/,
  pattern`\b(?:works?|suits (?:me|us)|${GOOD}(?: times?| days?| slots?)?)(?: for (?:me|us|you))? (?:is|are|would be) §`,
  /\b(?:your|my) (?:schedule|availability|calendar)\b.*§|\bdoes that work|§ (?:is|would be) no problem/,
);
const MOVE = /\b(?:move|moving|change|push|reschedule|switch|shift|postpone|bring)\b/;
const SETTLES = pattern`\b(?:see|talk to|speak to|speak with|expect) you\b|\b(?:talk|speak) §|(?:'ll|\bwill|\bplease) (?:give you a )?(?:${MEET}|be there)|^ ?call me|\bconfirm(?:ed|ing)? (?:for )?§`;
const OTHER_MATTER =
  /\b(?:was|were|had|did|went|thanks?|send|sent|submit|finish|deliver|delivery|ship|due|deadline|ready|e-?mail|exams?|tests?|festival|results?|applications?|open (?:day|house|campus)|class(?:es)?|lessons?|practice|club|tour|tickets?|flight|weather|homework|ceremony)\b/;
const LISTED =
  /^[\s,:;()・*•>-]*(?:(?:or|and|also|maybe|perhaps|either|then|so|ok|okay|yes|sure|great|sorry|actually|option \w|else)\b[\s,:]*)*§[\s,)]*(?:(?:or|and|also|too|all day|any ?time|maybe|perhaps)\b[\s,]*)*$/;
const ELLIPSIS =
  /^[\s,]*(?:(?:ok|okay|so|then|yes|sure|great|maybe|perhaps|or)\b[\s,]*)*§,? ?(?:then|please|instead|maybe|perhaps|if (?:possible|that|you|it)\b.*)$/;

function judgeClause(clause, { hasClock, isVague }) {
  if (REFUSAL.test(clause)) return 'refusal';
  if (AVAILABLE.test(clause) && !/\b(?:was|were|had|did)\b/.test(clause)) return 'offer';
  if (
    OTHER_MATTER.test(
      clause.replace(/\b(?:about|regarding|discuss|was (?:thinking|hoping|wondering))\b[^§]*/g, ''),
    )
  )
    return 'aside';
  if (SUITS.test(clause)) return 'offer';
  const wish = WISH.exec(clause);
  const meets = wish && MEET.test(clause.slice(wish.index));
  if (
    meets &&
    !(isVague && /\b(?:about|discuss)\b/.test(clause.slice(wish.index + wish[0].length)))
  )
    return 'offer';
  if (wish && MOVE.test(clause) && /\b(?:to|for|until) §/.test(clause)) return 'offer';
  if (hasClock && SETTLES.test(clause)) return 'offer';
  return BUSY.test(clause) ? 'refusal' : undefined;
}

const tidy = (words) => words.replace(/ +/g, ' ').replace("§ '", "§'").trim();

export function judgeEnglish(mention, facts, previous) {
  const { before, after, opensSentence, endsSentence } = mention;
  if (
    /\b(?:instead of|rather than|, not) $/.test(before) ||
    /^'s (?:call|chat|meeting)/.test(after)
  )
    return 'replaced';
  if (previous?.stance === 'replaced' && before === ' to ') return 'offer';
  const leads = before.split(CLAUSE);
  const tails = after.split(CLAUSE);
  // Between two mentions, a bare "and" or "or" is where one clause gives way to the next.
  const lead = opensSentence
    ? leads.at(-1)
    : leads
        .at(-1)
        .split(/\b(?:and|or)\b/)
        .at(-1);
  const tail = endsSentence ? tails[0] : tails[0].split(/\b(?:and|or)\b/)[0];
  const clause = tidy(`${lead} § ${tail}`);
  const verdict = judgeClause(clause, facts);
  if (verdict) return verdict;
  if (ELLIPSIS.test(tidy(`${before} § ${after}`))) return 'offer';

  if (LISTED.test(clause)) {
    // "Tomorrow, I'm free" and "I'm free, say, at 3" keep the verb one clause away.
    const neighbours = [
      endsSentence || tails.length > 2 ? tails[1] : '',
      opensSentence && leads.at(-2),
    ];
    const found = neighbours
      .filter(Boolean)
      .map((words) => judgeEnglishHeading(words))
      .find(Boolean);
    return found ?? 'listed';
  }
  const isFollowedUp =
    endsSentence && !facts.isVague && !/'s\b/.test(clause.slice(clause.indexOf('§')));
  const followUp = tails.slice(1).join(' ');
  return isFollowedUp &&
    /\b(?:happy|free|available|glad) to (?:talk|chat|speak)|\b(?:talk|chat|speak|call) then|\b(?:that|it) (?:works|suits|would work)/.test(
      followUp,
    ) &&
    !REFUSAL.test(followUp)
    ? 'offer'
    : undefined;
}

/** What a sentence without a time says of the list beside it. */
export function judgeEnglishHeading(sentence) {
  if (REFUSAL.test(sentence) && !/\bif\b/.test(sentence)) return 'refusal';
  if (OTHER_MATTER.test(sentence.replace(/\bthanks?\b/, ''))) return 'aside';
  const invites =
    /\b(?:options?|availab\w+|free|works?|suits?|slots?|candidates?|easier|convenient|how about|can do|could do|pick|choose|(?:that|it) (?:be )?(?:ok|okay))\b/;
  return invites.test(sentence) || AVAILABLE.test(sentence) ? 'offer' : undefined;
}
