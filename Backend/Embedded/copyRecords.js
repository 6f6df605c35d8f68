// A snapshot read fails once it is five minutes old, which a large database would outlast. So the
// records are read as they come, and those that changed meanwhile are read again from one snapshot.

const BATCH = 500;
// Numbers keep their stored types.
const AS_STORED = { promoteValues: false, batchSize: BATCH };

const IDS = ['op', 'ns', 'o._id', 'o2._id'];
const IDS_ONLY = Object.fromEntries(
  [...IDS, ...IDS.map((field) => `o.applyOps.${field}`)].map((field) => [field, 1]),
);

/** Runs `work` with a session that reads the database as it is at this instant, and that instant. */
const atOneInstant = (source, work) =>
  source.client.withSession({ snapshot: true }, async (session) => {
    // The session's first read fixes its instant.
    await source.collection('formats').findOne({}, { session });
    return work(session, session.snapshotTime);
  });

async function pour(cursor, collection, signal) {
  while (await cursor.hasNext()) {
    signal?.throwIfAborted();
    await collection.insertMany(cursor.readBufferedDocuments());
  }
}

/** A Map from each collection's name to the ids that were written between two instants. */
async function changedIds(source, from, to) {
  const oplog = source.client.db('local').collection('oplog.rs');
  const prefix = `${source.databaseName}.`;
  const changed = new Map();
  for await (const entry of oplog.find({ ts: { $gt: from, $lte: to } }).project(IDS_ONLY)) {
    // A transaction, or a batch of inserts, is one entry that lists its writes.
    for (const { op, ns, o, o2 } of entry.o?.applyOps ?? [entry]) {
      if (op === 'n' || !ns.startsWith(prefix)) continue;
      if (op === 'c') throw new Error('a collection or an index changed during the copy');
      const name = ns.slice(prefix.length);
      if (!changed.has(name)) changed.set(name, new Set());
      changed.get(name).add((op === 'u' ? o2 : o)._id);
    }
  }
  const oldest = await oplog.findOne({}, { sort: { $natural: 1 }, projection: { ts: 1 } });
  if (oldest.ts.greaterThan(from)) throw new Error('too much was written during the copy');
  return changed;
}

function* batchesOf(changed) {
  for (const [name, set] of changed) {
    const ids = [...set];
    while (ids.length > 0) yield [name, { _id: { $in: ids.splice(-BATCH) } }];
  }
}

/** Brings a copy that holds every write up to `since` to the present, and gives that instant. */
const catchUp = (source, target, since) =>
  atOneInstant(source, async (session, instant) => {
    const changed = await changedIds(source, since, instant);
    // All go before any returns, since a unique value may have passed from one record to another.
    for (const [name, ids] of batchesOf(changed)) await target.collection(name).deleteMany(ids);
    for (const [name, ids] of batchesOf(changed)) {
      const records = source.collection(name).find(ids, { ...AS_STORED, session });
      await pour(records, target.collection(name));
    }
    return instant;
  });

/**
 * Fills the empty `target` with the records and indexes of `source` as they are at one instant,
 * which comes after `beforeLastChanges`. It only reads `source`, and holds no lock on it.
 */
export async function copyRecords(source, target, { signal, beforeLastChanges }) {
  const began = await atOneInstant(source, (_session, instant) => instant);
  const collections = await source.listCollections().toArray();
  for (const { name, options } of collections) {
    // In the order of ids, so that a record which is deleted and made again is not met twice.
    const reading = { ...AS_STORED, sort: { _id: 1 }, readConcern: { level: 'majority' } };
    const copy = await target.createCollection(name, options);
    await pour(source.collection(name).find({}, reading), copy, signal);
  }
  const consistentAt = await catchUp(source, target, began);
  for (const { name } of collections) {
    await target.command({ createIndexes: name, indexes: await source.collection(name).indexes() });
  }
  signal?.throwIfAborted();
  await beforeLastChanges?.();
  await catchUp(source, target, consistentAt);
}
