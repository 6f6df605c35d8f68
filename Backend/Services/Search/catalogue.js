import { setImmediate as yieldToOtherWork } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SLOT_LENGTH } from '#shared/limits.js';
import SharerProfile from '../../Models/SharerProfile.js';
import { onInvalidation } from '../../utils/database/invalidations.js';
import { Edition } from './Edition.js';
import { loadListings } from './listings.js';

// Chat and calls share this process, so long work is done in batches.
const BATCH = 1000;
const REMEMBERED_CHANGES = 5000;

/** Searches are ranked as of the coming half hour, so that one sorting serves them all till then. */
export const rankingTime = (now) => Math.ceil(now / SLOT_LENGTH) * SLOT_LENGTH;

/** Whether an edition is kept for this ranking time: a search may be paged into the next half hour. */
export const isKept = (at, now) => Math.abs(at - rankingTime(now)) <= SLOT_LENGTH;

/** Orders changes and first pages. It never stands still, and roughly agrees between processes. */
export const stamp = () => performance.timeOrigin + performance.now();

/**
 * Every listing, in memory. An invalidation only marks a sharer as stale, and the next search reads them
 * again first. All changes go through one queue, so an older read never overwrites a newer one.
 */
class Catalogue {
  #listings = new Map();
  #editions = new Map();
  #changes = [];
  #stale = new Set();
  #allStale = true;
  #loaded = false;
  #queue = pLimit(1);
  #reading = null;

  markStale(sharerId) {
    this.#stale.add(sharerId);
  }

  markAllStale() {
    this.#allStale = true;
  }

  listingsOf(sharerId) {
    return this.#listings.get(sharerId) ?? [];
  }

  listingsOfAll(sharerIds) {
    return [...sharerIds].flatMap((id) => this.listingsOf(id));
  }

  /** A Map from each sharer who has changed since a `stamp` to the listings that they had then. */
  changedSince(since) {
    const from = this.#changes.findLastIndex(({ at }) => at <= since) + 1;
    const newestFirst = this.#changes.slice(from).reverse();
    return new Map(newestFirst.map(({ sharerId, before }) => [sharerId, before]));
  }

  /** Gives `read(edition)` for the ranking time `at`, with every change so far taken in. */
  consult(at, now, read) {
    const earlierReading = this.#reading;
    // The caller hears of a failure. What could not be read stays stale for the next one.
    return this.#queue(async () => {
      for (const old of this.#editions.keys()) if (!isKept(old, now)) this.#editions.delete(old);
      if (this.#allStale || this.#stale.size > 0) {
        // A reading begun since this call has seen enough, so waiting searches share its outcome.
        if (this.#reading === earlierReading) this.#reading = this.#catchUp();
        await this.#reading;
      }
      return read(this.#editions.get(at) ?? (await this.#buildEdition(at)));
    });
  }

  async #catchUp() {
    const [all, stale] = [this.#allStale, this.#stale];
    [this.#allStale, this.#stale] = [false, new Set()];
    try {
      const everyone = all ? await SharerProfile.find({}, '_id') : [];
      for (const { id } of everyone) stale.add(id);
      for (const id of all ? this.#listings.keys() : []) stale.add(id);
      const ids = [...stale];
      // Sorting again is quicker than moving so many, one by one.
      if (ids.length > BATCH) this.#editions.clear();
      for (let from = 0; from < ids.length; from += BATCH) {
        const loaded = await loadListings(ids.slice(from, from + BATCH));
        for (const [sharerId, listings] of loaded) this.#replace(sharerId, listings);
      }
      this.#changes.splice(0, this.#changes.length - REMEMBERED_CHANGES);
      this.#loaded = true;
    } catch (error) {
      this.#allStale ||= all;
      for (const id of stale) this.#stale.add(id);
      throw error;
    }
  }

  #replace(sharerId, listings) {
    const before = this.listingsOf(sharerId);
    if (before.length + listings.length === 0) return;
    for (const edition of this.#editions.values()) {
      for (const listing of before) edition.remove(listing);
      for (const listing of listings) edition.add(listing);
    }
    if (listings.length > 0) this.#listings.set(sharerId, listings);
    else this.#listings.delete(sharerId);
    if (this.#loaded) this.#changes.push({ at: stamp(), sharerId, before });
  }

  async #buildEdition(at) {
    const edition = new Edition(at);
    let done = 0;
    for (const listings of this.#listings.values()) {
      for (const listing of listings) edition.add(listing);
      done += 1;
      if (done % BATCH === 0) await yieldToOtherWork();
    }
    this.#editions.set(at, edition);
    return edition;
  }
}

/** Starts loading at once, without holding up the start. A search that comes sooner waits for it. */
export function openCatalogue({ clock }) {
  const catalogue = new Catalogue();
  onInvalidation('sharer', ({ sharerId }) => catalogue.markStale(sharerId));
  onInvalidation('reset', () => catalogue.markAllStale());
  const now = clock.now();
  catalogue.consult(rankingTime(now), now, () => {});
  return catalogue;
}
