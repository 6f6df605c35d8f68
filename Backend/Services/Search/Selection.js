export const LOWEST = -(2 ** 31);
export const HIGHEST = 2 ** 31 - 1;

/**
 * Rows that a search is narrowing down, and a value for each. Its loops run over every sharer, so
 * they are written out and work in place: making arrays took longer than all the rest.
 */
export class Selection {
  size = 0;
  rows = new Int32Array(0);
  values = new Int32Array(0);

  /** Empties it, with room for `capacity` rows. */
  clear(capacity) {
    this.size = 0;
    if (this.rows.length > capacity) return this;
    this.rows = new Int32Array(2 * capacity + 1);
    this.values = new Int32Array(2 * capacity + 1);
    return this;
  }

  /** Adds the rows of a list that are not yet `gone`, which from here on they are. */
  take(list, gone) {
    const { rows } = this;
    let { size } = this;
    for (let index = 0; index < list.length; index += 1) {
      const row = list[index];
      rows[size] = row;
      size += 1 - gone[row];
      gone[row] = 1;
    }
    this.size = size;
  }

  /** Writes, from `start` on, those rows of a selection whose value is in a range. It may be this one. */
  #append({ rows: from, values, size: count }, start, least, most) {
    const { rows } = this;
    let size = start;
    for (let index = 0; index < count; index += 1) {
      rows[size] = from[index];
      size += (values[index] >= least) & (values[index] <= most);
    }
    this.size = size;
  }

  /** Adds the rows of `other` whose value is from `least` to `most`. */
  addFrom(other, least, most = HIGHEST) {
    this.#append(other, this.size, least, most);
    return this;
  }

  /** Keeps the rows whose value is from `least` to `most`. */
  keep(least, most = least) {
    this.#append(this, 0, least, most);
  }

  addAll({ rows, size }) {
    this.rows.set(rows.subarray(0, size), this.size);
    this.size += size;
    return this;
  }

  /** Gives each row the value of a sum, from `ListingTable.columnsOf`. */
  measure({ columns, atLeast }) {
    const { rows, values, size } = this;
    values.fill(0, 0, size);
    for (const column of columns) column.addTo(values, rows, size);
    if (atLeast === 0) return this;
    for (let index = 0; index < size; index += 1) values[index] = +(values[index] >= atLeast);
    return this;
  }

  /** The `nth` largest value, and the largest. */
  topValues(nth) {
    const { values, size } = this;
    const top = Array(nth).fill(LOWEST);
    let bar = LOWEST;
    for (let index = 0; index < size; index += 1) {
      if (values[index] <= bar) continue;
      let place = nth - 1;
      for (; place > 0 && top[place - 1] < values[index]; place -= 1) top[place] = top[place - 1];
      top[place] = values[index];
      bar = top[nth - 1];
    }
    return { bar, largest: top[0] };
  }
}
