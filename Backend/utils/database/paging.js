import { Refusal } from '#shared/errors.js';

const CURSOR = /^(\d{1,15})_([0-9a-f]{24})$/;

/** The filter for what follows `cursor` in a list ordered by the date `key`, then by id. */
export function afterCursor(cursor, key, order) {
  if (!cursor) return {};
  const [, time, id] = CURSOR.exec(cursor) ?? [];
  if (!id) throw new Refusal('invalid_input', { fields: { cursor: 'invalid' } });
  const at = new Date(Number(time));
  const beyond = order > 0 ? '$gt' : '$lt';
  return {
    [key]: { [`${beyond}e`]: at },
    $or: [{ [key]: { $ne: at } }, { _id: { [beyond]: id } }],
  };
}

/** Makes a page from up to `limit + 1` records: the extra one only says that there are more. */
export function toPage(records, key, limit) {
  const items = records.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: records.length > limit ? `${+last[key]}_${last._id}` : null };
}

/**
 * One page of a list, as `{ items, nextCursor }`. It needs an index that ends in `key` and `_id`.
 * @param order 1 for oldest first, -1 for newest first.
 */
export async function findPage(model, filter, { key = 'createdAt', order = -1, cursor, limit }) {
  const records = await model
    .find({ $and: [filter, afterCursor(cursor, key, order)] })
    .sort({ [key]: order, _id: order })
    .limit(limit + 1);
  return toPage(records, key, limit);
}
