import pLimit from 'p-limit';
import { Refusal } from '#shared/errors.js';
import SharerProfile from '../../Models/SharerProfile.js';
import { unlessUnanswered } from '../../utils/database/unanswered.js';
import { loadListings } from './listings.js';
import { ListingTable } from './ListingTable.js';

const BATCH = 1000;
const REMEMBERED_CHANGES = 5000;

/** Orders changes and first pages. It never stands still, and roughly agrees between processes. */
export const stamp = () => performance.timeOrigin + performance.now();

async function* everySharerInBatches() {
  for (let last = ''; ;) {
    const batch = SharerProfile.find({ _id: { $gt: last } }, '_id')
      .sort('_id')
      .limit(BATCH);
    const profiles = await unlessUnanswered(batch);
    if (profiles.length === 0) return;
    yield profiles.map(({ id }) => id);
    last = profiles.at(-1).id;
  }
}

/**
 * Every listing, in memory. An invalidation only marks a sharer as stale, and the next search reads them
 * again first. All changes go through one queue, so an older read never overwrites a newer one.
 */
export class Catalogue {
  table = new ListingTable();
  #rowsBySharer = new Map();
  #changes = [];
  #forgottenUntil = 0;
  #stale = new Set();
  #allStale = true;
  #loaded = false;
  #queue = pLimit(1);
  #reading = null;
  #readingHasBegun = true;

  markStale(sharerId) {
    this.#stale.add(sharerId);
  }

  markAllStale() {
    this.#allStale = true;
  }

  /** Resolves once every change so far is taken in. What could not be read stays stale. */
  upToDate(now) {
    // A reading that has yet to begin will see enough, so waiting searches share it.
    if ((this.#allStale || this.#stale.size > 0) && this.#readingHasBegun) {
      this.#readingHasBegun = false;
      this.#reading = this.#queue(() => this.#catchUp(now));
    }
    return this.#reading;
  }

  #rowsOf(sharerId) {
    return this.#rowsBySharer.get(sharerId) ?? [];
  }

  /** The present listing of the sharer and school in a row, if they still have one. */
  presentListing(row) {
    if (!this.table.isRetired(row)) return this.table.listingAt(row);
    const { sharerId, child } = this.table.listingAt(row);
    return this.#rowsOf(sharerId)
      .map((present) => this.table.listingAt(present))
      .find((listing) => listing.child.schoolId === child.schoolId);
  }

  /** Flags the rows that someone does not see: retired ones, and those of `hiddenPeople`. */
  goneFor(hiddenPeople) {
    const gone = this.table.goneRows();
    for (const id of hiddenPeople) for (const row of this.#rowsOf(id)) gone[row] = 1;
    return gone;
  }

  /** Puts `gone` back to the rows that sharers had at a `stamp`, keeping those that are `stillWanted`. */
  rewind(gone, since, stillWanted) {
    if (since < this.#forgottenUntil) throw new Refusal('search_expired');
    const from = this.#changes.findLastIndex(({ at }) => at <= since) + 1;
    const newestFirst = this.#changes.slice(from).reverse();
    for (const [sharerId, before] of new Map(
      newestFirst.map((one) => [one.sharerId, one.before]),
    )) {
      for (const row of this.#rowsOf(sharerId)) gone[row] = 1;
      for (const row of before) gone[row] = Number(!stillWanted(row));
    }
  }

  async #catchUp(now) {
    this.#readingHasBegun = true;
    const [all, stale] = [this.#allStale, this.#stale];
    [this.#allStale, this.#stale] = [false, new Set()];
    try {
      const unread = new Set([...stale, ...(all ? this.#rowsBySharer.keys() : [])]);
      for await (const ids of all ? everySharerInBatches() : []) {
        await this.#read(ids, now);
        for (const id of ids) unread.delete(id);
      }
      const ids = [...unread];
      while (ids.length > 0) await this.#read(ids.splice(0, BATCH), now);
      this.#loaded = true;
    } catch (error) {
      this.#allStale ||= all;
      for (const id of stale) this.#stale.add(id);
      throw error;
    }
  }

  async #read(ids, now) {
    const loaded = await unlessUnanswered(loadListings(ids, now));
    for (const [sharerId, listings] of loaded) this.#replace(sharerId, listings);
    const remembered = this.#loaded ? REMEMBERED_CHANGES : 0;
    for (const { at, before } of this.#changes.splice(0, this.#changes.length - remembered)) {
      for (const row of before) this.table.vacate(row);
      if (this.#loaded) this.#forgottenUntil = at;
    }
  }

  #replace(sharerId, listings) {
    const before = this.#rowsOf(sharerId);
    if (before.length + listings.length === 0) return;
    for (const row of before) this.table.retire(row);
    const rows = listings.map((listing) => this.table.add(listing));
    if (rows.length > 0) this.#rowsBySharer.set(sharerId, rows);
    else this.#rowsBySharer.delete(sharerId);
    this.#changes.push({ at: stamp(), sharerId, before });
  }
}
