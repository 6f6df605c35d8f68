import { LRUCache } from 'lru-cache';

const UNKNOWN = -(2 ** 31);
const COLUMN_BYTES = 64 * 1024 * 1024;
const FIRST_CAPACITY = 1024;
const NO_ROWS = [];

/**
 * Listings in numbered rows, with a column for each measure that was lately asked for. A cell is
 * worked out when it is first read, and a row's listing never changes, so no cell goes stale.
 * Reading a few columns of numbers is what makes it quick to rank everyone.
 */
export class ListingTable {
  #listings = [];
  #vacantRows = [];
  #isGone = new Uint8Array(FIRST_CAPACITY);
  #allRows = [];
  #rowsBySchool = { attends: new Map(), sat: new Map() };
  #columns = new LRUCache({
    maxSize: COLUMN_BYTES,
    sizeCalculation: ({ cells }) => cells.byteLength,
  });

  listingAt(row) {
    return this.#listings[row];
  }

  /** The rows whose child 'attends' or 'sat' a school, or with null all rows. Some may be gone. */
  rowsOf(relation, schoolId) {
    return schoolId === null
      ? this.#allRows
      : (this.#rowsBySchool[relation].get(schoolId) ?? NO_ROWS);
  }

  schoolIds() {
    return [...this.#rowsBySchool.attends.keys()];
  }

  /** A flag for each row, set where it is retired or vacant. The copy is the caller's to change. */
  goneRows() {
    return this.#isGone.slice();
  }

  /** The value of a sum (Shared/matching.js) for each of these rows. */
  valuesOf({ measures, atLeast }, rows) {
    const values = new Int32Array(rows.length);
    for (const measure of measures) {
      const { cells, read } = this.#column(measure);
      for (let index = 0; index < rows.length; index += 1) {
        const row = rows[index];
        if (cells[row] === UNKNOWN) cells[row] = read(this.#listings[row]);
        values[index] += cells[row];
      }
    }
    for (let index = 0; atLeast && index < values.length; index += 1) {
      values[index] = +(values[index] >= atLeast);
    }
    return values;
  }

  #column({ key, reader }) {
    let column = this.#columns.get(key);
    if (!column) {
      column = { cells: new Int32Array(this.#isGone.length).fill(UNKNOWN), read: reader() };
      this.#columns.set(key, column);
    }
    return column;
  }

  #listsOf({ child, satSchoolIds }) {
    const listIn = (lists, schoolId) =>
      lists.get(schoolId) ?? lists.set(schoolId, []).get(schoolId);
    const { attends, sat } = this.#rowsBySchool;
    return [listIn(attends, child.schoolId), ...satSchoolIds.map((id) => listIn(sat, id))];
  }

  #newRow() {
    const row = this.#allRows.length;
    if (row === this.#isGone.length) {
      const larger = new Uint8Array(Math.ceil(1.25 * row));
      larger.set(this.#isGone);
      this.#isGone = larger;
      this.#columns.clear();
    }
    this.#allRows.push(row);
    return row;
  }

  /** Gives the listing's row. */
  add(listing) {
    const row = this.#vacantRows.pop() ?? this.#newRow();
    this.#listings[row] = listing;
    this.#isGone[row] = 0;
    for (const { cells } of this.#columns.values()) cells[row] = UNKNOWN;
    for (const rows of this.#listsOf(listing)) rows.push(row);
    return row;
  }

  /** Takes a row out of new searches. It stays readable for those that are being paged. */
  retire(row) {
    this.#isGone[row] = 1;
  }

  /** Frees a retired row for another listing. */
  vacate(row) {
    for (const rows of this.#listsOf(this.#listings[row])) rows.splice(rows.indexOf(row), 1);
    this.#listings[row] = null;
    this.#vacantRows.push(row);
  }
}
