import { compareRanks } from '#shared/matching.js';
import { COUNTS_WITHOUT, groupsOf } from '#shared/searchFilters.js';

// Rows and their values are Int32Arrays. The loops over them are written out, because they run over
// every sharer, and an array's own methods take several times as long.

/** The rows in `lists` that are not yet `gone`, which from here on they are. */
function takeRows(lists, gone) {
  const rows = new Int32Array(lists.reduce((size, list) => size + list.length, 0));
  let size = 0;
  for (const list of lists) {
    for (let index = 0; index < list.length; index += 1) {
      const row = list[index];
      rows[size] = row;
      size += 1 - gone[row];
      gone[row] = 1;
    }
  }
  return rows.subarray(0, size);
}

/** The rows whose value is from `least` to `most`. */
function rowsValued(rows, values, least, most = least) {
  const kept = new Int32Array(rows.length);
  let size = 0;
  for (let index = 0; index < rows.length; index += 1) {
    kept[size] = rows[index];
    size += (values[index] >= least) & (values[index] <= most);
  }
  return kept.subarray(0, size);
}

function joinRows(parts) {
  if (parts.length === 1) return parts[0];
  const rows = new Int32Array(parts.reduce((size, part) => size + part.length, 0));
  parts.reduce((place, part) => (rows.set(part, place), place + part.length), 0);
  return rows;
}

const [LOWEST, HIGHEST] = [-(2 ** 31), 2 ** 31 - 1];

function nthLargest(values, nth) {
  const top = new Int32Array(nth).fill(LOWEST);
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] <= top[nth - 1]) continue;
    let place = nth - 1;
    for (; place > 0 && top[place - 1] < values[index]; place -= 1) top[place] = top[place - 1];
    top[place] = values[index];
  }
  return top[nth - 1];
}

const passing = (table, rows, tests) =>
  tests.reduce((left, test) => rowsValued(left, table.valuesOf(test, left), 1), rows);

/** The best `size` rows, in no order, and any that tie with them on every sum of the ranking. */
function bestRows(table, rows, [sum, ...later], size) {
  if (!sum || rows.length <= size) return rows;
  const values = table.valuesOf(sum, rows);
  const bar = nthLargest(values, size);
  const above = rowsValued(rows, values, bar + 1, HIGHEST);
  const tied = rowsValued(rows, values, bar);
  return joinRows([above, bestRows(table, tied, later, size - above.length)]);
}

/** The rows that rank below a result. */
function rowsAfter(table, rows, [sum, ...later], { rank: [bar, ...laterBars], id }) {
  if (!sum) return rows.filter((row) => table.listingAt(row).child.id > id);
  const values = table.valuesOf(sum, rows);
  const tied = rowsValued(rows, values, bar);
  return joinRows([
    rowsValued(rows, values, LOWEST, bar - 1),
    rowsAfter(table, tied, later, { rank: laterBars, id }),
  ]);
}

function bestResults(table, rows, ranking, size) {
  const best = bestRows(table, rows, ranking, size);
  const values = ranking.map((sum) => table.valuesOf(sum, best));
  const results = [];
  best.forEach((row, index) => {
    results.push({
      row,
      rank: values.map((level) => level[index]),
      id: table.listingAt(row).child.id,
    });
  });
  return results.sort(compareRanks).slice(0, size);
}

/** How many of `rows` were `found`, and how many would be without each filter that declares a count. */
function countsOf(table, { rows, found }, tests) {
  const counts = { total: found.length };
  for (const name of COUNTS_WITHOUT) {
    const others = tests.filter(({ countWithout }) => countWithout !== name);
    counts[name] = (others.length === tests.length ? found : passing(table, rows, others)).length;
  }
  return counts;
}

/** The counts of the first group, which has a part for each chosen school or else only one. */
function countParts(table, parts, { search, tests }) {
  const byPart = parts.map((part) => countsOf(table, part, tests));
  const counts = {};
  for (const name in byPart[0]) counts[name] = byPart.reduce((sum, one) => sum + one[name], 0);
  counts.schools = search.schoolIds.map((schoolId, index) => ({
    schoolId,
    sharerCount: parts[index].rows.length,
    ...byPart[index],
  }));
  return counts;
}

/**
 * Tests, counts and ranks every row in a search's groups, until it has the best `size` results
 * that follow the result `after`.
 * @param gone Flags the rows to leave out. It is used up.
 */
export function findResults(table, { search, tests, ranking }, { gone, size, after }) {
  const results = [];
  let counts;
  let isReached = !after;
  for (const { group, relation, schoolIds } of groupsOf(search)) {
    const lists = (schoolIds ?? [null]).map((schoolId) => table.rowsOf(relation, schoolId));
    const isCountedBySchool = !counts && search.schoolIds.length > 0;
    const parts = (isCountedBySchool ? lists.map((list) => [list]) : [lists]).map((some) => {
      const rows = takeRows(some, gone);
      return { rows, found: passing(table, rows, tests) };
    });
    counts ??= countParts(table, parts, { search, tests });

    isReached ||= group === after.group;
    if (!isReached) continue;
    const found = joinRows(parts.map((part) => part.found));
    const unseen = group === after?.group ? rowsAfter(table, found, ranking, after) : found;
    for (const { row, rank, id } of bestResults(table, unseen, ranking, size - results.length)) {
      results.push({ group, row, rank, id });
    }
    if (results.length === size) break;
  }
  return { results, counts };
}
