import { compareRanks, rankWith } from '#shared/matching.js';

/** Candidates in one order, sorted by the best rank that each could have. */
export class Shelf {
  #search;

  constructor(members, order) {
    this.#search = { order, topics: [] };
    this.candidates = [...members]
      .map((candidate) => ({ candidate, rank: this.#bestRank(candidate) }))
      .sort((one, other) => compareRanks(one.rank, other.rank))
      .map(({ candidate }) => candidate);
    // Kept apart, since small integers in a row are passed over far faster than objects.
    this.bits = this.candidates.map(({ bits }) => bits);
  }

  #bestRank(candidate) {
    return rankWith(candidate, this.#search, 0, candidate.ceiling);
  }

  /** Where a candidate is, or belongs. */
  #placeOf(candidate) {
    const rank = this.#bestRank(candidate);
    let [low, high] = [0, this.candidates.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareRanks(this.#bestRank(this.candidates[middle]), rank) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  add(candidate) {
    const place = this.#placeOf(candidate);
    this.candidates.splice(place, 0, candidate);
    this.bits.splice(place, 0, candidate.bits);
  }

  remove(candidate) {
    const place = this.#placeOf(candidate);
    this.candidates.splice(place, 1);
    this.bits.splice(place, 1);
  }
}
