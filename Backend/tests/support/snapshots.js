import mongoose from 'mongoose';
import Invalidation from '../../Models/Invalidation.js';
import { announce } from '../../utils/database/invalidations.js';

/** Every collection but the invalidations, which are passing word between processes. */
const lastingCollections = () =>
  Object.values(mongoose.models)
    .filter((model) => model !== Invalidation)
    .map((model) => model.collection.name)
    .sort();

const collection = (name) => mongoose.connection.db.collection(name);

/** Each collection's records as they are stored, by name. */
export async function dumpDatabase() {
  const dumpOne = async (name) => [name, await collection(name).find().sort('_id').toArray()];
  return Object.fromEntries(await Promise.all(lastingCollections().map(dumpOne)));
}

/** Remembers the database, so that each of many trials can start from the same state. */
export async function takeSnapshot(server) {
  const command = { dbHash: 1, collections: lastingCollections() };
  const readHashes = async () => (await mongoose.connection.db.command(command)).collections;
  const [records, hashes] = [await dumpDatabase(), await readHashes()];

  async function changedCollections() {
    const now = await readHashes();
    return Object.keys(hashes).filter((name) => now[name] !== hashes[name]);
  }

  async function refill(name) {
    const unjournalled = { writeConcern: { w: 1, journal: false } };
    await collection(name).deleteMany({}, unjournalled);
    if (records[name].length > 0) await collection(name).insertMany(records[name], unjournalled);
  }

  return {
    changedCollections,
    async restore() {
      const changed = await changedCollections();
      if (changed.length === 0) return;
      await Promise.all(changed.map(refill));
      server.context.chat.threads.clear();
      await announce('reset');
    },
  };
}
