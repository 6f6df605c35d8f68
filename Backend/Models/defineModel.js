import mongoose from 'mongoose';

/** Ids are strings everywhere, so they compare with ===. Later ids sort after earlier ones. */
export const newId = () => new mongoose.Types.ObjectId().toHexString();

/**
 * How long a write outside a transaction may take. Without a bound it would wait, holding a
 * connection, for as long as a killed server's transaction keeps its record locked.
 */
export const WRITE_PATIENCE_MS = 4000;

export const required = (type) => ({ type, required: true });

export const withId = (record) => Object.assign(record, { id: record._id });

/**
 * A model whose queries give plain records with an `id`.
 * @param indexes Each is `[keys, options?]`.
 */
export function defineModel(name, fields, indexes = []) {
  const schema = new mongoose.Schema(
    { _id: { type: String, default: newId }, ...fields },
    { lean: true, versionKey: false, minimize: false, autoIndex: false, autoCreate: false },
  );
  for (const [keys, options] of indexes) schema.index(keys, options);

  schema.pre(['updateOne', 'findOneAndUpdate', 'deleteOne'], function boundWait() {
    this.maxTimeMS(WRITE_PATIENCE_MS);
  });

  schema.post(['find', 'findOne', 'findOneAndUpdate'], (found) => {
    if (found) [found].flat().forEach(withId);
  });

  schema.statics.add = async function add(values) {
    return withId((await this.create(values)).toObject());
  };

  /** Applies an update to one record and gives the result, or null if nothing matched. */
  schema.statics.change = function change(filter, update) {
    return this.findOneAndUpdate(filter, update, { returnDocument: 'after' });
  };

  /** A Map from id to record, in one query. */
  schema.statics.mapByIds = async function mapByIds(ids, projection) {
    const records = await this.find(
      { _id: { $in: [...new Set(ids)].filter(Boolean) } },
      projection,
    );
    return new Map(records.map((record) => [record.id, record]));
  };

  return mongoose.model(name, schema);
}
