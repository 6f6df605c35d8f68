import { japanMonth } from '#shared/time.js';
import Review from '../../Models/Review.js';
import { sightOf } from '../Accounts/sight.js';
import { visibleSharer } from '../Listing/visibleSharer.js';

/** Dated by month only. `nickname` is null once the author has deleted their account. */
export const reviewView = ({ number, stars, comment, topics, createdAt }, author) => ({
  number,
  stars,
  comment,
  topics,
  month: japanMonth(createdAt),
  nickname: author?.nickname ?? null,
});

/** A sharer's reviews, newest first, without those written since their author blocked the reader. */
export async function listReviews(actor, sharerId, { cursor, limit }) {
  await visibleSharer(actor, sharerId);
  const found = await Review.find({ sharerId, number: { $lt: cursor ?? Infinity } })
    .sort({ number: -1 })
    .limit(limit + 1);
  const reviews = found.slice(0, limit);
  const sight = await sightOf(
    actor.id,
    reviews.map(({ askerId }) => askerId),
  );
  return {
    items: reviews
      .filter(({ askerId, createdAt }) => !sight.hides(askerId, createdAt))
      .map((review) => reviewView(review, sight.person(review.askerId))),
    nextCursor: found.length > limit ? String(reviews.at(-1).number) : null,
  };
}
