import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVENTS } from '#shared/events.js';
import { DAY } from '#shared/time.js';
import { grantOperator, resetPassword } from '../Services/Accounts/operatorCommands.js';
import {
  connect,
  createPerson,
  eventually,
  refused,
  restClient,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
const nobody = restClient(server.url);
const signIn = (email, password = 'correct horse') =>
  nobody.post('/auth/session', { email, password });

test('an unknown address creates an account, and any way of typing it finds that one', async () => {
  const first = await succeeds(signIn('Parent-1@Example.com'));
  assert.deepEqual([first.user.roles, first.user.nickname], [[], null]);
  const again = await succeeds(
    signIn('　ｐａｒｅｎｔー１＠ｅｘａｍｐｌｅ。ｃｏｍ ', 'ｃｏｒｒｅｃｔ　ｈｏｒｓｅ'),
  );
  assert.equal(again.user.id, first.user.id);
  await refused(signIn('parent-1@example.com', 'wrong horse'), 401, 'wrong_password');
});

test('a double tap on the button makes one account', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => succeeds(signIn('tap@example.com'))));
  assert.equal(new Set(answers.map(({ user }) => user.id)).size, 1);
});

test('every character of a long Japanese password counts', async () => {
  const long = 'あ'.repeat(30);
  await succeeds(signIn('long@example.com', `${long}い`));
  await refused(signIn('long@example.com', `${long}う`), 401, 'wrong_password');
});

test('a nickname comes before anything else, and nobody makes themselves an operator', async () => {
  const person = restClient(server.url, (await succeeds(signIn('new@example.com'))).token);
  await refused(person.get('/threads'), 403, 'nickname_required');
  const { fields } = await refused(
    person.patch('/me', { nickname: '090-1234-5678', role: 'operator' }),
    400,
    'invalid_input',
  );
  assert.deepEqual(fields, { role: 'invalid', nickname: 'contact_phone' });

  const user = await succeeds(person.patch('/me', { nickname: ' はなの母 ', role: 'asker' }));
  assert.deepEqual([user.nickname, user.roles], ['はなの母', ['asker']]);
  await succeeds(person.get('/threads'));
});

test('signing out ends that token, on HTTP and on its socket, and no other', async () => {
  const person = await createPerson(server);
  const other = await succeeds(signIn(person.email, person.password));
  const [socket, otherSocket] = [await connect(server, person), await connect(server, other)];
  await succeeds(person.delete('/auth/session'));

  await refused(person.get('/me'), 401, 'unauthenticated');
  await eventually(() => socket.disconnected);
  assert.equal(socket.heard(EVENTS.sessionEnded).length, 1);
  await assert.rejects(connect(server, person), { message: 'unauthenticated' });
  assert.equal((await otherSocket.ask(EVENTS.heartbeat)).now, server.clock.now());
});

test('the commands grant the operator role, and reset a password', async () => {
  const person = await createPerson(server);
  await grantOperator(person.email.toUpperCase());
  assert.deepEqual((await succeeds(person.get('/me'))).roles, ['asker', 'operator']);

  const password = await resetPassword(person.email);
  await refused(person.get('/me'), 401, 'unauthenticated');
  await refused(signIn(person.email, person.password), 401, 'wrong_password');
  await succeeds(signIn(person.email, password));
  await assert.rejects(grantOperator('unknown@example.com'), /No account/);
});

test('a token outlives a restart, and expires after 180 days', async () => {
  const person = await createPerson(server);
  await server.restart();
  server.clock.advance(179 * DAY);
  await succeeds(person.get('/me'));
  server.clock.advance(DAY);
  await refused(person.get('/me'), 401, 'unauthenticated');
});
