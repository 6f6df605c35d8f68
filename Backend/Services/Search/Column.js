const UNKNOWN = -(2 ** 31);

/** One measure of every row's listing. A cell is worked out when it is first read. */
export class Column {
  #listings;
  #inputs = [];
  #read;

  /** @param columnOf Gives the column of another measure that this one is worked out from. */
  constructor(measure, { listings, capacity, columnOf }) {
    this.cells = new Int32Array(capacity).fill(UNKNOWN);
    this.#listings = listings;
    this.#read = measure.reader((other) => {
      const input = columnOf(other);
      this.#inputs.push(input);
      return (_listing, row) => input.at(row);
    });
  }

  /** The inputs too, since the table may have let go of them. */
  forget(row) {
    this.cells[row] = UNKNOWN;
    for (const input of this.#inputs) input.forget(row);
  }

  at(row) {
    if (this.cells[row] === UNKNOWN) this.cells[row] = this.#read(this.#listings[row], row);
    return this.cells[row];
  }

  /** Adds the cell of each of the first `size` rows to its value. */
  addTo(values, rows, size) {
    const { cells } = this;
    for (let index = 0; index < size; index += 1) {
      const cell = cells[rows[index]];
      values[index] += cell === UNKNOWN ? this.at(rows[index]) : cell;
    }
  }
}
