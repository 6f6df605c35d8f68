import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { findMongod } from '../Embedded/mongodBinary.js';
import { startPrivateDatabase } from '../Embedded/privateDatabase.js';
import { pollUntil, temporaryFolder } from './support/processes.js';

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
  await pollUntil('mongod is started again', () => database.pid && database.pid !== killed);
  await pollUntil('it takes writes', () => notes.insertOne({}).catch(() => null));
  assert.deepEqual(await notes.findOne({ _id: 'kept' }), { _id: 'kept' });
});

test('a MONGOD_PATH that is not MongoDB 8.0 is refused by name', async () => {
  process.env.MONGOD_PATH = process.execPath;
  await assert.rejects(findMongod(), /^StartupError: MONGOD_PATH must be a MongoDB 8\.0 mongod/);
});
