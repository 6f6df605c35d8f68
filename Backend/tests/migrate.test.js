import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { startPrivateDatabase } from '../Embedded/privateDatabase.js';
import { migrate } from '../Migrations/migrate.js';
import Format from '../Models/Format.js';
import { temporaryFolder } from './support/processes.js';

const database = await startPrivateDatabase({ dataDir: temporaryFolder() });
await mongoose.connect(database.uri);
after(async () => {
  await mongoose.disconnect();
  await database.stop();
});

const steps = mongoose.connection.db.collection('steps');
const step = (by) => () => steps.insertOne({ by });
const stepsRun = async () => (await steps.find().toArray()).map(({ by }) => by);
const stored = () => Format.collection.findOne();

beforeEach(async () => {
  await steps.deleteMany();
  await Format.collection.replaceOne({ _id: 'database' }, { version: 1 }, { upsert: true });
});

test('of two that start together one migrates, and the other waits for it', async () => {
  const migrations = [[step('first'), () => sleep(300), step('second')], [step('third')]];
  const start = () => migrate({ migrations }).then(stepsRun);
  const whole = ['first', 'second', 'third'];
  assert.deepEqual(await Promise.all([start(), start()]), [whole, whole]);
  assert.deepEqual(await stored(), { _id: 'database', version: 3 });
});

test('a migration killed half-way leaves the old format, and the next start finishes it', async () => {
  const child = fork(new URL('support/migratingChild.js', import.meta.url), [database.uri], {
    execArgv: [],
  });
  await once(child, 'message');
  child.kill('SIGKILL');
  await once(child, 'exit');
  assert.equal((await stored()).version, 1);

  await migrate({ migrations: [[step('first'), step('second')]], leaseMs: 1000 });
  assert.deepEqual(await stepsRun(), ['killed', 'first', 'second']);
  assert.deepEqual(await stored(), { _id: 'database', version: 2 });
});

test('a step that fails stops the start, and holds nobody up', async () => {
  const fails = () => Promise.reject(new Error('Disk full'));
  await assert.rejects(migrate({ migrations: [[fails]] }), /Disk full/);
  assert.deepEqual(await stored(), { _id: 'database', version: 1 });
});
