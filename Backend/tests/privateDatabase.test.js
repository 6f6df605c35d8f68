import assert from 'node:assert/strict';
import os from 'node:os';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { findMongod } from '../Embedded/mongodBinary.js';
import { startPrivateDatabase } from '../Embedded/privateDatabase.js';
import { eventually } from './support/clients.js';
import { temporaryFolder } from './support/processes.js';

test('the private database needs its password, and comes back from kill -9 with its data', async (t) => {
  const database = await startPrivateDatabase({ dataDir: temporaryFolder() });
  const client = new mongoose.mongo.MongoClient(database.uri);
  const anonymous = new mongoose.mongo.MongoClient(database.uri.replace(/\/\/.*@/, '//'));
  t.after(async () => {
    await Promise.all([client.close(), anonymous.close()]);
    await database.stop();
  });

  const notes = client.db().collection('notes');
  await client.withSession((session) =>
    session.withTransaction(() => notes.insertOne({ _id: 'kept' }, { session })),
  );
  await assert.rejects(anonymous.db().collection('notes').findOne(), /requires authentication/);

  const killed = database.pid;
  process.kill(killed, 'SIGKILL');
  await eventually(() => database.pid && database.pid !== killed, 60_000);
  await eventually(() => notes.insertOne({}).catch(() => null), 60_000);
  assert.deepEqual(await notes.findOne({ _id: 'kept' }), { _id: 'kept' });
});

test('a MONGOD_PATH that is not MongoDB 8.0 is refused by name', async () => {
  process.env.MONGOD_PATH = process.execPath;
  await assert.rejects(findMongod(), /^StartupError: MONGOD_PATH must be a MongoDB 8\.0 mongod/);
});

test('where MongoDB publishes no build, the message says what to set', async (t) => {
  const bare = { MONGOD_PATH: '', PATH: '', XDG_CACHE_HOME: temporaryFolder() };
  Object.assign(process.env, bare);
  // The downloader refuses this processor before it asks the network.
  t.mock.method(os, 'arch', () => 'sparc');
  await assert.rejects(findMongod(), /sparc[^]*no build[^]*MONGOD_PATH[^]*MONGO_URI[^]*micromamba/);
});
