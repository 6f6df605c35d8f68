import { rankOf } from '#shared/matching.js';
import { rankingTime, stamp } from './catalogue.js';
import { cramKeyOf } from './listings.js';
import { readCursor, writeCursor } from './searchCursor.js';
import { sharerCard } from './sharerCard.js';
import { countResults, topRanked } from './topRanked.js';

/**
 * A page of cards. Someone who has changed since the first page keeps the place that they had then,
 * so that they are neither repeated nor skipped, and is shown as they are now.
 */
export async function searchSharers(context, actor, query) {
  const { catalogue } = context;
  const { schoolIds, topics, order, limit } = query;
  const search = { schoolIds, topics, order, cramKey: cramKeyOf(query.cramSchool) };
  const now = context.clock.now();
  const position = query.cursor ? readCursor(query.cursor, now) : { at: rankingTime(now) };
  const hidden = await context.hiddenFrom(actor.id);

  return catalogue.consult(position.at, now, (edition) => {
    const { at, since = stamp(), after } = position;
    const changed = catalogue.changedSince(since);
    const asNow = ({ sharerId, child }) =>
      catalogue.listingsOf(sharerId).find((one) => one.child.schoolId === child.schoolId);
    const isStillResult = (former) => {
      const listing = !hidden.has(former.sharerId) && asNow(former);
      return listing && rankOf(edition.candidateOf(listing), search);
    };

    const rows = topRanked(edition, search, {
      size: limit + 1,
      after,
      skip: ({ sharerId }) => hidden.has(sharerId) || changed.has(sharerId),
      extras: [...changed.values()].flat().filter(isStillResult),
    });
    const page = rows.slice(0, limit);
    const upToDate = (candidate) =>
      changed.has(candidate.listing.sharerId)
        ? edition.candidateOf(asNow(candidate.listing))
        : candidate;
    return {
      items: page.map(({ candidate, rank }) => sharerCard(upToDate(candidate), search, rank)),
      nextCursor: rows.length > limit ? writeCursor({ at, since, after: page.at(-1).rank }) : null,
      ...countResults(edition, search, catalogue.listingsOfAll(hidden)),
    };
  });
}
