import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runningDatabaseUri } from '../../Backend/Embedded/privateDatabase.js';
import { eventually } from '../../Backend/tests/support/clients.js';
import { temporaryFolder } from '../../Backend/tests/support/processes.js';
import { freshSettings, mongodIsRunning, runBin, startInstance } from './instances.js';

const EMAIL = 'parent@example.com';

const operator = (settings, ...args) => runBin(settings, 'operator', ...args).ended;

async function assertSucceeds(command) {
  const { code, output } = await command;
  assert.equal(code, 0, output);
  return output;
}

test('grant, contact and reset-password work on a running server, also through MONGO_URI', async (t) => {
  const settings = await freshSettings();
  const server = await startInstance(t, settings);
  await server.signIn(EMAIL);

  await assertSucceeds(operator(settings, 'grant', ' Parent@Example.com'));
  const { user } = await server.signIn(EMAIL);
  assert.ok(user.roles.includes('operator'));
  const typed = ` ${user.id.toUpperCase()}`;
  assert.equal(await assertSucceeds(operator(settings, 'contact', typed)), `${EMAIL}\n`);

  const unknown = await operator(settings, 'grant', 'nobody@example.com');
  assert.equal(unknown.code, 1);
  assert.match(unknown.output, /^.*nobody@example\.com.*\n$/);

  assert.match(await assertSucceeds(operator(settings, 'reports')), /^Every open report has/);
  assert.match((await operator(settings, 'resolve', user.id)).output, /^Usage:/);
  assert.match((await operator(settings, 'resolve', user.id, 'dismiss')).output, /no such record/);

  const external = { MONGO_URI: await runningDatabaseUri(settings.DATA_DIR) };
  const wrongPassword = { MONGO_URI: external.MONGO_URI.replace('@', 'x@') };
  assert.deepEqual(await operator(wrongPassword, 'grant', EMAIL), {
    code: 1,
    output: 'Cannot use the database that MONGO_URI names: Authentication failed.\n',
  });
  const output = await assertSucceeds(operator(external, 'reset-password', EMAIL));
  const password = output.trim().split(' ').at(-1);
  assert.equal((await server.signIn(EMAIL)).token, undefined);
  assert.equal((await server.signIn(EMAIL, password)).user.id, user.id);
});

test('a killed backup stops no write and is refused, and a whole one restores to its moment', async (t) => {
  const settings = await freshSettings();
  const server = await startInstance(t, settings);
  const cutShort = { ...settings, DATA_DIR: path.join(temporaryFolder(), 'backup') };
  const killed = runBin(settings, 'operator', 'backup', cutShort.DATA_DIR);
  await eventually(() => existsSync(path.join(cutShort.DATA_DIR, 'database/journal')), 60_000);
  killed.child.kill('SIGKILL');
  await killed.ended;
  const before = await server.signIn(EMAIL);
  assert.equal(before.status, 200);
  const restored = { ...settings, DATA_DIR: path.join(temporaryFolder(), 'backup') };
  await assertSucceeds(operator(settings, 'backup', restored.DATA_DIR));
  const after = await server.signIn('later@example.com');
  assert.match((await operator(settings, 'backup', restored.DATA_DIR)).output, /is not empty/);
  await server.stop();
  assert.match((await runBin(cutShort).ended).output, /holds a backup that did not finish/);

  // With no server running, a command starts the database itself and stops it again.
  await assertSucceeds(operator(restored, 'grant', EMAIL));
  assert.ok(!mongodIsRunning(restored));

  const again = await startInstance(t, restored);
  assert.equal((await again.call('/me', { token: before.token })).status, 200);
  assert.equal((await again.call('/me', { token: after.token })).status, 401);
  assert.ok((await again.signIn(EMAIL)).user.roles.includes('operator'));
});

test('a folder with no database is named, and none is made in it', async () => {
  const settings = await freshSettings();
  const { code, output } = await operator(settings, 'grant', EMAIL);
  assert.equal(code, 1);
  assert.ok(output.startsWith(`There is no database in ${settings.DATA_DIR}.`), output);
});
