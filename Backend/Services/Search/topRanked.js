import {
  compareRanks,
  isMatch,
  matchScore,
  POINTS,
  rankOf,
  rankWith,
  sharesCramSchool,
} from '#shared/matching.js';
import { topicBits } from './shelves.js';

function countBits(bits) {
  let count = 0;
  for (let rest = bits; rest > 0; rest &= rest - 1) count += 1;
  return count;
}

/** Keeps the `size` best `{ rank, listing }` that come after the rank `after`. */
function createShortlist(size, after) {
  const rows = [];
  const admits = (rank) => rows.length < size || compareRanks(rank, rows[size - 1].rank) < 0;
  function offer(rank, listing) {
    if (!rank || !admits(rank) || (after && compareRanks(rank, after) <= 0)) return;
    const place = rows.findLastIndex((row) => compareRanks(row.rank, rank) < 0) + 1;
    rows.splice(place, 0, { rank, listing });
    if (rows.length > size) rows.pop();
  }
  return { rows, admits, offer };
}

/**
 * The best `size` results after the rank `after`: exactly what ranking everyone with `rankOf` would
 * give. A shelf is read only until a candidate's ceiling falls short of the shortlist, so the work
 * follows the page's depth, not the number of sharers.
 *
 * `skip(sharerId)` leaves people out, and `extras` are listings to rank besides those shelved.
 */
export function topRanked(shelves, search, { size, after, skip, extras = [] }) {
  const shortlist = createShortlist(size, after);
  const wanted = topicBits(search.topics);

  function read(schoolId, cramKey) {
    const bonus = cramKey ? POINTS.cramSchool : 0;
    for (const [bits, shelf] of shelves.rack(schoolId, cramKey, search.order)) {
      const matched = countBits(bits & wanted);
      if (!isMatch(matched, search)) continue;
      for (const candidate of shelf) {
        const rank = rankWith(candidate, search, matched, candidate.ceiling + bonus);
        if (!shortlist.admits(rank)) break;
        const { listing } = candidate;
        const readAlready = !cramKey && sharesCramSchool(listing, search);
        if (readAlready || skip(listing.sharerId)) continue;
        rank.score = matchScore(candidate, search);
        shortlist.offer(rank, listing);
      }
    }
  }

  for (const schoolId of scopesOf(search)) {
    if (search.cramKey) read(schoolId, search.cramKey);
    read(schoolId, '');
  }
  for (const listing of extras.filter((one) => isInScope(one, search))) {
    shortlist.offer(rankOf(shelves.candidateOf(listing), search), listing);
  }
  return shortlist.rows;
}

const scopesOf = ({ schoolIds }) => (schoolIds.length > 0 ? schoolIds : ['']);

const isInScope = ({ child }, { schoolIds }) =>
  schoolIds.length === 0 || schoolIds.includes(child.schoolId);

/** How many results there are, and how many there would be with no topics, less `hidden` listings. */
export function countResults(shelves, search, hidden) {
  const wanted = topicBits(search.topics);
  const counts = { total: 0, anyTopic: 0 };
  function count(bits, size) {
    counts.anyTopic += size;
    if (isMatch(countBits(bits & wanted), search)) counts.total += size;
  }
  for (const schoolId of scopesOf(search)) {
    shelves.rack(schoolId, '', search.order).forEach((shelf, bits) => count(bits, shelf.length));
  }
  for (const listing of hidden) if (isInScope(listing, search)) count(topicBits(listing.tags), -1);
  return counts;
}
