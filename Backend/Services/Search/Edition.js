import { candidateAt, scoreCeiling } from '#shared/matching.js';
import { Shelf } from './Shelf.js';
import { topicBits, TOPICS_IN } from './topicBits.js';

/** The candidates at one school or all, from one cram school or any. */
class Scope {
  members = new Set();
  #sizeByBits = new Map();
  #shelves = new Map();

  #count({ bits }, change) {
    this.#sizeByBits.set(bits, (this.#sizeByBits.get(bits) ?? 0) + change);
  }

  add(candidate) {
    this.members.add(candidate);
    this.#count(candidate, 1);
    for (const shelf of this.#shelves.values()) shelf.add(candidate);
  }

  remove(candidate) {
    this.members.delete(candidate);
    this.#count(candidate, -1);
    for (const shelf of this.#shelves.values()) shelf.remove(candidate);
  }

  /** Sorted when it is first asked for, and kept in order from then on. */
  shelf(order) {
    if (!this.#shelves.has(order)) this.#shelves.set(order, new Shelf(this.members, order));
    return this.#shelves.get(order);
  }

  /** How many members cover none, one, two and so on of the `wanted` topics. */
  sizeByMatched(wanted) {
    if (wanted === 0) return [this.members.size];
    const sizes = Array(TOPICS_IN[wanted] + 1).fill(0);
    this.#sizeByBits.forEach((size, bits) => (sizes[TOPICS_IN[bits & wanted]] += size));
    return sizes;
  }
}

const NOBODY = new Scope();

/** Every listing as a candidate at the instant `at`, by scope. */
export class Edition {
  #candidates = new Map();
  #scopesBySchool = new Map();

  constructor(at) {
    this.at = at;
  }

  /** '' stands for every school, or any cram school. */
  scope(schoolId, cramKey = '') {
    return this.#scopesBySchool.get(schoolId)?.get(cramKey) ?? NOBODY;
  }

  #eachScopeOf({ child, cramKey }, visit) {
    for (const schoolId of ['', child.schoolId]) {
      if (!this.#scopesBySchool.has(schoolId)) this.#scopesBySchool.set(schoolId, new Map());
      const scopes = this.#scopesBySchool.get(schoolId);
      for (const key of cramKey ? ['', cramKey] : ['']) {
        if (!scopes.has(key)) scopes.set(key, new Scope());
        visit(scopes.get(key));
      }
    }
  }

  candidateOf(listing) {
    return this.#candidates.get(listing) ?? candidateAt(listing, this.at);
  }

  add(listing) {
    const candidate = candidateAt(listing, this.at);
    candidate.ceiling = scoreCeiling(candidate);
    candidate.bits = topicBits(listing.tags);
    this.#candidates.set(listing, candidate);
    this.#eachScopeOf(listing, (scope) => scope.add(candidate));
  }

  remove(listing) {
    const candidate = this.#candidates.get(listing);
    this.#candidates.delete(listing);
    this.#eachScopeOf(listing, (scope) => scope.remove(candidate));
  }
}
