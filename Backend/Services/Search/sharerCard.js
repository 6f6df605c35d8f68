import { reasonsFor } from '#shared/matchingReasons.js';
import { toIso } from '#shared/time.js';

/** What other parents are told of a listing. Someone unrated has no average, rather than 0. */
export const listingView = (listing) => ({
  id: listing.sharerId,
  nickname: listing.nickname,
  tags: listing.tags,
  pricePer30: listing.pricePer30,
  ratingAvg: listing.ratingCount > 0 ? listing.ratingAvg : null,
  ratingCount: listing.ratingCount,
  callCount: listing.callCount,
  child: listing.child,
});

export const reasonViews = (candidate, search) =>
  reasonsFor(candidate, search).map((reason) =>
    reason.at ? { ...reason, at: toIso(reason.at) } : reason,
  );

export function sharerCard(candidate, search, { coversAll }) {
  const card = listingView(candidate.listing);
  card.coversAll = coversAll;
  card.reasons = reasonViews(candidate, search);
  return card;
}
