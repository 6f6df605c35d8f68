import { candidateAt, compareRanks, rankWith, scoreCeiling } from '#shared/matching.js';
import { TOPICS } from '#shared/topics.js';

const BITS = Object.fromEntries(TOPICS.map((topic, index) => [topic, 1 << index]));

/** A set of topics as one number. */
export const topicBits = (topics) => topics.reduce((bits, topic) => bits | BITS[topic], 0);

const scopeName = (schoolId, cramKey) => `${schoolId}/${cramKey}`;

function scopeNamesOf({ child, cramKey }) {
  const cramKeys = cramKey ? ['', cramKey] : [''];
  return cramKeys.flatMap((key) => [scopeName('', key), scopeName(child.schoolId, key)]);
}

function byCeiling(order) {
  const search = { order, topics: [] };
  const best = (candidate) => rankWith(candidate, search, 0, candidate.ceiling);
  return (one, other) => compareRanks(best(one), best(other));
}

/** Where `candidate` is, or belongs, on a sorted shelf. */
function placeOn(shelf, candidate, compare) {
  let [low, high] = [0, shelf.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(shelf[middle], candidate) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function shelfFor(rack, { bits }) {
  if (!rack.has(bits)) rack.set(bits, []);
  return rack.get(bits);
}

const NO_SHELVES = new Map();

/**
 * Every listing as a candidate at one instant. A scope (a school or all, a cram school or any) has
 * a rack for each order that has been asked for. A rack has a shelf for each set of topics, sorted
 * by the best rank that each candidate could have.
 */
export class Shelves {
  #candidates = new Map();
  #scopes = new Map();

  constructor(at) {
    this.at = at;
  }

  candidateOf(listing) {
    return this.#candidates.get(listing) ?? candidateAt(listing, this.at);
  }

  add(listing) {
    const candidate = candidateAt(listing, this.at);
    candidate.ceiling = scoreCeiling(candidate);
    candidate.bits = topicBits(listing.tags);
    this.#candidates.set(listing, candidate);
    for (const name of scopeNamesOf(listing)) {
      if (!this.#scopes.has(name)) this.#scopes.set(name, { members: new Set(), racks: new Map() });
      const { members, racks } = this.#scopes.get(name);
      members.add(candidate);
      for (const [order, rack] of racks) {
        const shelf = shelfFor(rack, candidate);
        shelf.splice(placeOn(shelf, candidate, byCeiling(order)), 0, candidate);
      }
    }
  }

  remove(listing) {
    const candidate = this.#candidates.get(listing);
    this.#candidates.delete(listing);
    for (const name of scopeNamesOf(listing)) {
      const { members, racks } = this.#scopes.get(name);
      members.delete(candidate);
      for (const [order, rack] of racks) {
        const shelf = shelfFor(rack, candidate);
        shelf.splice(placeOn(shelf, candidate, byCeiling(order)), 1);
      }
    }
  }

  sizeOf(schoolId) {
    return this.#scopes.get(scopeName(schoolId, ''))?.members.size ?? 0;
  }

  /** A Map from topic bits to a shelf. '' stands for every school, or any cram school. */
  rack(schoolId, cramKey, order) {
    const scope = this.#scopes.get(scopeName(schoolId, cramKey));
    if (!scope) return NO_SHELVES;
    if (!scope.racks.has(order)) {
      const rack = new Map();
      for (const candidate of scope.members) shelfFor(rack, candidate).push(candidate);
      for (const shelf of rack.values()) shelf.sort(byCeiling(order));
      scope.racks.set(order, rack);
    }
    return scope.racks.get(order);
  }
}
