import { anyOf } from './passage.js';

const BETWEEN_ITEMS = new RegExp(
  `^[ 、,]*${anyOf(
    '[とやかも・/&、,+] とか または もしくは あるいは それとも および 及び 又は 対 vs\\.? or',
    'and, or, nor, versus, to, ka',
  )}?[ 、,]*$`,
);

/** Whether two mentions are neighbours in a list, as in 開成か麻布 or "Tokyo and Chiba". */
export function isListed({ folded }, one, other) {
  const gap = folded.slice(Math.min(one.end, other.end), Math.max(one.start, other.start));
  return gap.length < 10 && BETWEEN_ITEMS.test(gap);
}

/** Mentions of one kind that are listed together, as `{ kind, start, end, items }`. */
export function intoLists(passage, mentions) {
  const lists = [];
  for (const mention of mentions) {
    const list = lists.at(-1);
    const gap = list ? passage.folded.slice(list.end, mention.start) : '';
    // A bare space or comma may as well end a thought: 「志望は開成、麻布は受けません」.
    const isJoined = /[^ 、,]/.test(gap) && isListed(passage, list, mention);
    if (isJoined && list.kind === mention.kind) {
      list.items.push(mention);
      list.end = mention.end;
    } else
      lists.push({ kind: mention.kind, start: mention.start, end: mention.end, items: [mention] });
  }
  return lists;
}
