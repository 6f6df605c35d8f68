import { matchedTopics, sharesCramSchool } from './matching.js';

const SHOWN = 2;
const PRAISE = { reviews: 3, average: 4.5 };
const RELIABLE = { requests: 5, percent: 90 };

const isPraise = ({ count, average }) => count >= PRAISE.reviews && average >= PRAISE.average;

function bestRatedTopic({ topicRatings }, matched) {
  const [best] = matched
    .filter((topic) => topicRatings[topic])
    .map((topic) => {
      const { count, stars } = topicRatings[topic];
      return { kind: 'topic_rating', topic, count, average: stars / count };
    })
    .filter(isPraise)
    .sort((one, other) => other.average - one.average);
  return best;
}

function answering({ answeredCount, expiredCount }) {
  const requests = answeredCount + expiredCount;
  const percent = Math.floor((100 * answeredCount) / requests);
  return (
    requests >= RELIABLE.requests && percent >= RELIABLE.percent && { kind: 'answers', percent }
  );
}

/** The one or two strongest reasons to choose a candidate, as data for the app to put into words. */
export function reasonsFor({ listing, nextFreeAt, freeSoon, yearsSinceExam }, search) {
  const matched = matchedTopics(listing.tags, search.topics);
  const topics = { kind: 'topics', count: matched.length, of: search.topics.length };
  const rating = { kind: 'well_rated', count: listing.ratingCount, average: listing.ratingAvg };
  const free = { kind: 'free_soon', at: nextFreeAt };
  const exam = { kind: 'exam', year: listing.child.entryYear };
  const bySoonest = search.order === 'soonest';

  const reasons = [
    bySoonest && nextFreeAt !== null && free,
    // Every result covers a lone topic, so that alone sets nobody apart.
    topics.count > 1 && topics,
    sharesCramSchool(listing, search) && { kind: 'same_cram_school' },
    bestRatedTopic(listing, matched),
    !bySoonest && freeSoon && free,
    isPraise(rating) && rating,
    answering(listing),
    yearsSinceExam === 0 && exam,
    topics.count === 1 && topics,
  ].filter(Boolean);
  return reasons.length > 0 ? reasons.slice(0, SHOWN) : [exam];
}
