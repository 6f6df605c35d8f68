import assert from 'node:assert/strict';
import { test } from 'node:test';
import Arrival from '../Models/Arrival.js';
import Notice from '../Models/Notice.js';
import SavedSchool from '../Models/SavedSchool.js';
import User from '../Models/User.js';
import { createSharer, serverForTests, succeeds } from './support/suite.js';

const server = await serverForTests();
const SAVERS = 900;

async function savedByMany(schoolId) {
  const createdAt = server.clock.now();
  const people = await User.insertMany(Array.from({ length: SAVERS }, () => ({ createdAt })));
  await SavedSchool.insertMany(people.map(({ id }) => ({ userId: id, schoolId, createdAt })));
  return people.map(({ id }) => id);
}

async function toldInTheEnd(schoolId) {
  while (await Arrival.exists({})) await server.sweep();
  const notices = await Notice.find({ kind: 'sharer_joined', 'data.schoolId': schoolId });
  return notices.map(({ userId }) => userId).sort();
}

test('everyone who saved a popular school hears of a new sharer, once', async () => {
  const savers = await savedByMany('tokyo-kaisei');
  const sharer = await createSharer(server, { schoolId: 'tokyo-kaisei' });
  await succeeds(sharer.patch('/profile', { active: false }));
  await succeeds(sharer.patch('/profile', { active: true }));
  assert.deepEqual(await toldInTheEnd('tokyo-kaisei'), savers.sort());
});

test('the telling stops when the sharer pauses', async () => {
  await savedByMany('tokyo-azabu');
  const sharer = await createSharer(server, { schoolId: 'tokyo-azabu' });
  await succeeds(sharer.patch('/profile', { active: false }));
  assert.ok((await toldInTheEnd('tokyo-azabu')).length < SAVERS);
});
