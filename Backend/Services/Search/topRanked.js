import {
  compareRanks,
  isMatch,
  matchScore,
  POINTS,
  rankOf,
  rankWith,
  sharesCramSchool,
} from '#shared/matching.js';
import { topicBits, TOPICS_IN } from './topicBits.js';

const schoolsOf = ({ schoolIds }) => (schoolIds.length > 0 ? schoolIds : ['']);

const isInScope = ({ child }, { schoolIds }) =>
  schoolIds.length === 0 || schoolIds.includes(child.schoolId);

/** Keeps the `size` best `{ rank, candidate }` that come after the rank `after`. */
class Shortlist {
  rows = [];

  constructor(size, after) {
    this.size = size;
    this.after = after;
  }

  admits(rank) {
    return this.rows.length < this.size || compareRanks(rank, this.rows[this.size - 1].rank) < 0;
  }

  offer(rank, candidate) {
    if (!this.admits(rank) || (this.after && compareRanks(rank, this.after) <= 0)) return;
    const place = this.rows.findLastIndex((row) => compareRanks(row.rank, rank) < 0) + 1;
    this.rows.splice(place, 0, { rank, candidate });
    if (this.rows.length > this.size) this.rows.pop();
  }
}

/**
 * Offers those in a scope who cover the most topics, then one fewer, and so on. Each pass ends at
 * the first candidate whose ceiling, with `bonus` added, falls short of the shortlist.
 */
function readScope(scope, search, { shortlist, bonus, skip }) {
  const wanted = topicBits(search.topics);
  const sizes = scope.sizeByMatched(wanted);
  const { candidates, bits } = scope.shelf(search.order);
  for (let matched = sizes.length - 1; matched >= 0 && isMatch(matched, search); matched -= 1) {
    for (let place = 0, left = sizes[matched]; left > 0; place += 1) {
      if (TOPICS_IN[bits[place] & wanted] !== matched) continue;
      left -= 1;
      const candidate = candidates[place];
      const rank = rankWith(candidate, search, matched, candidate.ceiling + bonus);
      if (!shortlist.admits(rank)) break;
      rank.score = matchScore(candidate, search);
      if (shortlist.admits(rank) && !skip(candidate.listing)) shortlist.offer(rank, candidate);
    }
  }
}

/**
 * The best `size` results after the rank `after`: exactly what ranking everyone with `rankOf` would
 * give, with work that follows the page's depth rather than the number of sharers.
 *
 * `skip(listing)` leaves some out, and `extras` are listings to rank besides the edition's.
 */
export function topRanked(edition, search, { size, after, skip, extras }) {
  const shortlist = new Shortlist(size, after);
  // Those from the asker's cram school are read apart, so that nobody else's ceiling has its points.
  const sameCram = { shortlist, bonus: POINTS.cramSchool, skip };
  const others = { shortlist, bonus: 0, skip: (one) => skip(one) || sharesCramSchool(one, search) };
  for (const schoolId of schoolsOf(search)) {
    if (search.cramKey) readScope(edition.scope(schoolId, search.cramKey), search, sameCram);
    readScope(edition.scope(schoolId), search, others);
  }
  for (const listing of extras.filter((one) => isInScope(one, search))) {
    const candidate = edition.candidateOf(listing);
    const rank = rankOf(candidate, search);
    if (rank) shortlist.offer(rank, candidate);
  }
  return shortlist.rows;
}

/** How many results there are, and how many there would be with no topics, less `hidden` listings. */
export function countResults(edition, search, hidden) {
  const wanted = topicBits(search.topics);
  const counts = { total: 0, anyTopic: 0 };
  function count(size, matched) {
    counts.anyTopic += size;
    if (isMatch(matched, search)) counts.total += size;
  }
  for (const schoolId of schoolsOf(search)) {
    edition.scope(schoolId).sizeByMatched(wanted).forEach(count);
  }
  for (const listing of hidden) {
    if (isInScope(listing, search)) count(-1, TOPICS_IN[topicBits(listing.tags) & wanted]);
  }
  return counts;
}
