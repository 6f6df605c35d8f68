import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_REPORT_ADDITIONS } from '#shared/limits.js';
import { HOUR, MINUTE, toMs } from '#shared/time.js';
import { dateDeclines } from '../Migrations/format2/dateDeclines.js';
import { keepEvidence } from '../Migrations/format2/keepEvidence.js';
import Report from '../Models/Report.js';
import Request from '../Models/Request.js';
import User from '../Models/User.js';
import { grantOperator } from '../Services/Accounts/operatorCommands.js';
import { describeUnattendedReports, resolveByCommand } from '../Services/Safety/reportCommands.js';
import { forbidCollectionScans, listed, reportPerson, said } from './support/safety.js';
import {
  acceptedThread,
  bookedCall,
  connect,
  createOperator,
  eventually,
  openRequest,
  refused,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
await forbidCollectionScans();
const operator = await createOperator(server);

const act = ({ id }, action, shown) => operator.post(`/operator/reports/${id}/${action}`, shown);
const openAbout = async ({ id }) =>
  (await listed(operator, '/operator/reports?limit=200')).filter((one) => one.targetUserId === id);
const told = async (person, kind) =>
  (await listed(person, '/notices')).filter((one) => one.kind === kind).map(({ data }) => data);
const silence = (person) => succeeds(person.patch('/me/notifications', { bookings: false }));

test('repeats add to the open report whatever is new in them', async () => {
  const { asker, sharer, requestId, booking } = await bookedCall(server);
  const file = (fields) => succeeds(reportPerson(asker, sharer, fields));
  const [first] = await Promise.all([file(), file(), file()]);
  const messageIds = [(await said(server, sharer, requestId, 'An insult')).id];
  const more = {
    reason: 'It happened again.',
    messageIds,
    bookingId: booking.id,
    clientId: 'more',
  };
  await file(more);
  await file(more);

  const [report, ...others] = await openAbout(sharer);
  assert.deepEqual([report.id, report.bookingId, others], [first.id, booking.id, []]);
  assert.deepEqual(
    [
      report.reason,
      ...report.additions.map(({ reason }) => reason),
      ...report.quotes.map(({ body }) => body),
    ],
    ['They were rude.', 'It happened again.', 'An insult'],
  );
  await refused(act(report, 'dismiss', { revision: 0 }), 409, 'changed_since_shown');
  await succeeds(act(report, 'dismiss', { revision: report.revision }));
  assert.equal((await file(more)).id, first.id);
  assert.notEqual((await file({ ...more, reason: 'And again.' })).id, first.id);
});

test('another booking gets a report of its own, and a report stops growing', async () => {
  const { asker, sharer, booking } = await bookedCall(server);
  await succeeds(asker.post(`/bookings/${booking.id}/cancel`));
  const socket = await connect(server, asker);
  const { message } = await socket.propose(booking.requestId, slotIn(server, 3));
  const again = await succeeds(
    sharer.post(`/requests/${booking.requestId}/proposals/${message.id}/confirm`),
  );
  for (const { id } of [booking, again])
    await succeeds(reportPerson(asker, sharer, { bookingId: id }));
  assert.equal((await openAbout(sharer)).length, 2);

  const add = (index) => reportPerson(sharer, asker, { reason: `Number ${index}` });
  for (let index = 0; index <= MAX_REPORT_ADDITIONS; index += 1) await succeeds(add(index));
  await refused(add('too many'), 409, 'report_full');
});

test('the reporter is told once, and cannot tell a dismissal from a suspension', async () => {
  const outcomes = [];
  for (const action of ['dismiss', 'suspend']) {
    const { asker, sharer } = await acceptedThread(server);
    const report = await succeeds(reportPerson(asker, sharer));
    assert.deepEqual(await listed(asker, '/reports'), [report]);
    assert.deepEqual([report.status, await listed(sharer, '/reports')], ['open', []]);
    await succeeds(act(report, action));
    await succeeds(act(report, action === 'dismiss' ? 'suspend' : 'restore'));
    assert.deepEqual(await told(asker, 'report_resolved'), [
      { reportId: report.id, settlement: null },
    ]);
    outcomes.push(JSON.stringify(await listed(asker, '/reports')).replace(/[0-9a-f]{24}/g, ''));
  }
  assert.equal(outcomes[0], outcomes[1]);
  assert.match(outcomes[0], /"status":"resolved"/);
});

test('an award waits for the start of the call, and the reporter hears of it', async () => {
  const { asker, sharer, booking } = await bookedCall(server);
  const report = await succeeds(reportPerson(sharer, asker, { bookingId: booking.id }));
  await refused(act(report, 'award'), 409, 'call_not_started');
  await succeeds(act(report, 'annul'));
  await refused(act(report, 'award'), 409, 'call_not_started');
  await server.travel(booking.startAt);
  await succeeds(act(report, 'award'));
  const settlements = (await told(sharer, 'report_resolved')).map(({ settlement }) => settlement);
  assert.deepEqual(settlements, ['award', 'annul']);
  assert.equal((await listed(sharer, '/reports'))[0].settlement, 'award');
});

test('a block past the cut-off files a report on the booking, and the other side hears', async () => {
  const { asker, sharer, booking } = await bookedCall(server);
  const early = await bookedCall(server);
  await Promise.all([silence(sharer), silence(early.sharer)]);
  await server.travel(toMs(booking.startAt) - HOUR);
  await succeeds(early.asker.put(`/blocks/${early.sharer.id}`));
  assert.deepEqual(
    [await openAbout(early.sharer), await told(early.sharer, 'booking_cancelled')],
    [[], []],
  );

  await server.travel(toMs(booking.startAt) - 5 * MINUTE);
  await succeeds(asker.put(`/blocks/${sharer.id}`));
  await succeeds(asker.delete(`/blocks/${sharer.id}`));
  const [{ bookingId, lateBlock, reporterId, target }] = await openAbout(sharer);
  assert.deepEqual(
    [bookingId, lateBlock, reporterId, target.reporterCount],
    [booking.id, true, asker.id, 0],
  );
  assert.equal((await told(sharer, 'booking_cancelled')).length, 1);
  assert.deepEqual(await listed(sharer, '/reports'), []);

  await succeeds(reportPerson(asker, sharer));
  assert.deepEqual(
    (await openAbout(sharer)).map(({ reason }) => reason),
    ['They were rude.'],
  );
});

test('a report and a decline of format 1 are dated from the log and the card', async () => {
  const { asker, sharer, booking } = await bookedCall(server);
  const { id } = await succeeds(reportPerson(asker, sharer, { bookingId: booking.id }));
  await succeeds(act({ id }, 'annul'));
  const { requestId } = await openRequest(server, { sharer });
  await succeeds(sharer.post(`/requests/${requestId}/decline`));
  const read = async () => [await Report.findById(id), await Request.findById(requestId)];
  const expected = await read();

  const added = 'nicknames lateBlock additions revision resolvedAt settlement keptUntil'.split(' ');
  await Report.collection.updateOne({ _id: id }, [{ $unset: added }]);
  await Request.collection.updateOne({ _id: requestId }, [{ $unset: 'declinedAt' }]);
  await Report.db.db.admin().command({ setParameter: 1, notablescan: false });
  for (const step of [keepEvidence, dateDeclines]) await step(Report.db.db);
  await forbidCollectionScans();
  assert.deepEqual(await read(), expected);
});

test('a cancellation by deletion is told with booking notifications off', async () => {
  const { asker, sharer } = await bookedCall(server);
  await silence(asker);
  await succeeds(sharer.delete('/me'));
  assert.equal((await told(asker, 'booking_cancelled')).length, 1);
});

test('reports by or about the only operator are read and resolved by command', async () => {
  const { asker, sharer } = await acceptedThread(server);
  const bystanders = await acceptedThread(server);
  await grantOperator(sharer.email);
  await User.updateOne({ _id: operator.id }, { roles: [] });
  const about = await succeeds(reportPerson(asker, sharer, { reason: 'Rude\nReport 0' }));
  const own = await succeeds(reportPerson(sharer, asker));
  await succeeds(reportPerson(bystanders.asker, bystanders.sharer));
  await refused(sharer.post(`/operator/reports/${own.id}/suspend`), 403, 'own_record');
  assert.match(server.logged(), new RegExp(`No operator may act on report ${about.id}`));

  const waiting = async () =>
    (await describeUnattendedReports(server.clock)).match(/(?<=^Report )\w+/gm);
  assert.deepEqual(await waiting(), [about.id, own.id]);
  await assert.rejects(resolveByCommand(server.clock, about.id, 'ban'), /one of: dismiss/);
  await assert.rejects(resolveByCommand(server.clock, 'typo', 'dismiss'), /no such record/);
  const socket = await connect(server, asker);
  await resolveByCommand(server.clock, ` ${about.id.toUpperCase()}`, 'Dismiss');
  await eventually(() => socket.disconnected);
  assert.equal((await told(asker, 'report_resolved')).length, 1);
  assert.deepEqual(await waiting(), [own.id]);
  const resolved = await listed(await createOperator(server), '/operator/reports?status=resolved');
  assert.equal(resolved.find(({ id }) => id === about.id).history[0].operator, null);
  assert.deepEqual(server.faults, []);
});
