import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, toMs } from '#shared/time.js';
import OperatorAction from '../Models/OperatorAction.js';
import { addressOf, grantOperator } from '../Services/Accounts/operatorCommands.js';
import { changeAccount } from '../Services/Accounts/sessions.js';
import { childAwaitingVerification } from './support/proofs.js';
import { listed, reportPerson, returnAs } from './support/safety.js';
import {
  bookedCall,
  completedCall,
  connect,
  createOperator,
  createPerson,
  createSharer,
  eventually,
  refused,
  serverForTests,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();
server.clock.set('2027-02-20T10:00:00+09:00');
const operator = await createOperator(server);
const sharer = await createSharer(server, { nickname: '=1+1' });
const other = await createSharer(server, { nickname: 'そうた, "父"', pricePer30: 500 });
const asker = await createPerson(server, { nickname: 'はるの母' });

await completedCall(server, { sharer, asker, slotAt: '2027-02-22T20:00:00+09:00' });
await completedCall(server, { sharer, slotAt: '2027-02-28T23:30:00+09:00' });
await completedCall(server, { sharer, asker, slotAt: '2027-03-01T00:00:00+09:00' });
await completedCall(server, { sharer: other, asker, slotAt: '2027-02-23T20:00:00+09:00' });

const ledger = (query) => succeeds(operator.get(`/operator/payouts?${query}`));
const markPaid = (by, ids) => by.post('/operator/payouts/paid', { ids });

test('earnings total each month in Japan time, over every page', async () => {
  const first = await succeeds(sharer.get('/payouts?limit=2'));
  assert.equal(first.unpaidTotal, 9000);
  assert.deepEqual(first.months, [
    { month: '2027-03', calls: 1, total: 3000, unpaid: 3000 },
    { month: '2027-02', calls: 2, total: 6000, unpaid: 6000 },
  ]);
  const rest = await succeeds(sharer.get(`/payouts?limit=2&cursor=${first.nextCursor}`));
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ month }) => month),
    ['2027-03', '2027-02', '2027-02'],
  );
  assert.deepEqual((await succeeds(asker.get('/payouts'))).items, []);
});

test('the operator’s pages keep a sharer’s calls together, with the pair’s count', async () => {
  const first = await ledger('month=2027-02&limit=1');
  const second = await ledger(`month=2027-02&limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map((group) => [
      group.sharer.id,
      group.total,
      group.payouts.map(({ pairCalls }) => pairCalls),
    ]),
    [
      [sharer.id, 6000, [2, 1]],
      [other.id, 500, [1]],
    ],
  );
  assert.equal(second.nextCursor, null);
  for (const route of ['/months', '?month=2027-02', '.csv?month=2027-02']) {
    await refused(sharer.get(`/operator/payouts${route}`), 403, 'forbidden');
  }
});

test('the CSV has a byte order mark, CRLF, Japan time and no formula', async () => {
  const csv = (await succeeds(operator.get('/operator/payouts.csv?month=2027-02'))).toString();
  const [header, first, , last, end] = csv.split('\r\n');
  assert.ok(header.startsWith('\ufeff支払いID,'));
  assert.deepEqual(first.split(',').slice(1), [
    sharer.id,
    "'=1+1",
    '2027-02-22 20:00',
    'はるの母',
    '2',
    '3000',
    '未払い',
    ...['', '', '', '0', ''],
  ]);
  assert.ok(last.includes(',"そうた, ""父""",'));
  assert.equal(end, '');
});

test('only the named payouts are marked, once, and never by their own sharer', async () => {
  const [mine, theirs] = (await ledger('month=2027-02')).items.map(({ payouts }) => payouts[0].id);
  await refused(markPaid(sharer, [mine]), 403, 'forbidden');
  await changeAccount(sharer.id, { $addToSet: { roles: 'operator' } });
  await refused(markPaid(sharer, [theirs, mine]), 403, 'own_record');
  await refused(markPaid(operator, [mine, 'f'.repeat(24)]), 404, 'not_found');

  const paidAt = new Date(server.clock.now()).toISOString();
  const both = await Promise.all([1, 2].map(() => succeeds(markPaid(operator, [mine]))));
  assert.deepEqual(
    both.flatMap(({ marked }) => marked),
    [mine],
  );
  server.clock.advance(HOUR);
  assert.deepEqual(await succeeds(markPaid(operator, [mine, theirs])), {
    marked: [theirs],
    alreadyPaid: [mine],
  });
  assert.equal((await ledger('month=2027-02&status=paid')).items[0].payouts[0].paidAt, paidAt);
  assert.equal(
    await OperatorAction.countDocuments({ subjectId: mine, operatorId: operator.id }),
    1,
  );
  assert.equal((await succeeds(sharer.get('/payouts'))).unpaidTotal, 6000);
});

test('a month’s totals agree with its list, and are zero for a month without calls', async () => {
  const totals = (month) => succeeds(operator.get(`/operator/payouts/totals?month=${month}`));
  const all = (await ledger('month=2027-02')).items.flatMap(({ payouts }) => payouts);
  const sum = (list) => list.reduce((yen, { amount }) => yen + amount, 0);
  const unpaid = sum(all.filter(({ status }) => status === 'unpaid'));
  assert.ok(unpaid > 0 && unpaid < sum(all));
  assert.deepEqual(await totals('2027-02'), {
    month: '2027-02',
    calls: all.length,
    total: sum(all),
    unpaid,
  });
  assert.deepEqual(await totals('2020-01'), { month: '2020-01', calls: 0, total: 0, unpaid: 0 });
});

test('an unpaid payout stays with the operator after its sharer has left', async () => {
  assert.equal(await addressOf(sharer.id), sharer.email);
  await succeeds(sharer.delete('/me'));
  const [group] = (await ledger('month=2027-03&status=unpaid')).items;
  assert.deepEqual(group.sharer, { id: sharer.id, nickname: null, deleted: true });
  assert.deepEqual((await succeeds(operator.get('/operator/payouts/months'))).items, [
    { month: '2027-03', hasUnpaid: true },
    { month: '2027-02', hasUnpaid: true },
  ]);
});

// Each of the tests below has a month of its own.
const startOf = (month) => server.clock.set(`${month}-01T10:00:00+09:00`);
const callOn = (day, people) =>
  completedCall(server, { ...people, slotAt: `${day}T20:00:00+09:00` });
const close = (ids, reason = 'Not a real call.') =>
  operator.post('/operator/payouts/close', { ids, reason });
const idsOf = async (person) => (await listed(person, '/payouts')).map(({ id }) => id);
const addressFor = (payoutId) => succeeds(operator.post(`/operator/payouts/${payoutId}/address`));
const csvRows = async (month) =>
  String(await succeeds(operator.get(`/operator/payouts.csv?month=${month}&language=en`)))
    .split('\r\n')
    .slice(1, -1)
    .map((row) => row.split(','));
const monthEntry = async (wanted) =>
  (await listed(operator, '/operator/payouts/months')).find(({ month }) => month === wanted);
const toldOfMoney = async (person) =>
  (await listed(person, '/notices'))
    .filter(({ kind }) => kind.startsWith('payout_'))
    .map(({ kind, data }) => [kind, data.amount]);

test('several sharers are marked at once, and each is told their sum once', async () => {
  startOf('2027-04');
  const { sharer: twice } = await callOn('2027-04-03');
  await callOn('2027-04-04', { sharer: twice });
  const { sharer: once } = await callOn('2027-04-03');
  const ids = [...(await idsOf(twice)), ...(await idsOf(once))];
  await Promise.all([1, 2].map(() => succeeds(markPaid(operator, ids))));
  assert.deepEqual(await toldOfMoney(twice), [['payout_paid', 6000]]);
  assert.deepEqual(await toldOfMoney(once), [['payout_paid', 3000]]);

  await callOn('2027-04-05', { sharer: await createSharer(server, { pricePer30: 0 }) });
  assert.deepEqual(await monthEntry('2027-04'), { month: '2027-04', hasUnpaid: false });
  assert.deepEqual((await ledger('month=2027-04&status=unpaid')).items, []);
  assert.equal((await csvRows('2027-04')).at(-1)[7], 'No honorarium');
  await callOn('2027-04-06');
  assert.equal((await monthEntry('2027-04')).hasUnpaid, true);
});

test('a closed payout keeps its reason, leaves every total, and is never marked paid', async () => {
  startOf('2027-05');
  const { sharer: payee } = await callOn('2027-05-03');
  await callOn('2027-05-04', { sharer: payee });
  const [kept, dropped] = await idsOf(payee);
  await refused(close([dropped], ' '), 400, 'invalid_input');
  assert.deepEqual(await succeeds(close([dropped])), { closed: [dropped], alreadyClosed: [] });
  assert.deepEqual((await succeeds(close([dropped], 'Again'))).alreadyClosed, [dropped]);
  await refused(markPaid(operator, [kept, dropped]), 409, 'changed_since_shown');

  const month = { month: '2027-05', calls: 2, total: 3000, unpaid: 3000 };
  const { items, months, unpaidTotal } = await succeeds(payee.get('/payouts'));
  assert.deepEqual(
    items.map(({ status, closeReason }) => [status, closeReason]),
    [
      ['unpaid', null],
      ['closed', 'Not a real call.'],
    ],
  );
  assert.deepEqual([months, unpaidTotal], [[month], 3000]);
  assert.deepEqual(await succeeds(operator.get('/operator/payouts/totals?month=2027-05')), month);
  assert.equal((await ledger('month=2027-05')).items[0].total, 3000);
  assert.deepEqual((await csvRows('2027-05'))[0].slice(6, 11), [
    '0',
    'Closed',
    '',
    '3000',
    'Not a real call.',
  ]);
  assert.deepEqual(await toldOfMoney(payee), [['payout_closed', 3000]]);

  await succeeds(markPaid(operator, [kept]));
  await refused(close([kept]), 409, 'changed_since_shown');
});

test('an address is shown on request and on record, after deletion too, until nothing is owed', async () => {
  startOf('2027-06');
  const { sharer: payee } = await callOn('2027-06-03');
  const [id] = await idsOf(payee);
  assert.ok(!JSON.stringify(await ledger('month=2027-06')).includes(payee.email));
  assert.deepEqual(await addressFor(id), { email: payee.email });
  const back = await returnAs(server, payee);
  assert.deepEqual(await addressFor(id), { email: payee.email });
  assert.equal((await csvRows('2027-06'))[0][2], 'Former member');

  await grantOperator(back.email);
  await refused(markPaid(back, [id]), 403, 'own_record');
  assert.equal((await listed(back, '/operator/payouts?month=2027-06'))[0].own, true);

  await succeeds(close([id]));
  assert.deepEqual(await addressFor(id), { email: null });
  const looks = { action: 'address_seen', subjectId: payee.id, operatorId: operator.id };
  assert.equal(await OperatorAction.countDocuments(looks), 2);
  assert.deepEqual(await monthEntry('2027-06'), { month: '2027-06', hasUnpaid: false });
});

test('reports, suspension and an asker who keeps leaving are flagged before payment and approval', async () => {
  startOf('2027-07');
  const { sharer: payee, asker: puppet } = await callOn('2027-07-03');
  const { child } = await childAwaitingVerification(server, {
    sharer: payee,
    schoolId: 'tokyo-azabu',
  });
  const detail = () => succeeds(operator.get(`/operator/children/${child.id}`));
  async function assertFlags(flags) {
    assert.deepEqual((await ledger('month=2027-07')).items[0].flags, flags);
    assert.deepEqual((await detail()).flags, flags);
  }
  assert.equal((await detail()).intro, 'Glad to share what we learned.');
  await assertFlags({ suspended: false, openReports: 0, pairCalls: 1 });

  const again = await returnAs(server, puppet);
  await callOn('2027-07-04', { sharer: payee, asker: again });
  const report = await succeeds(reportPerson(again, payee));
  await assertFlags({ suspended: false, openReports: 1, pairCalls: 2 });
  await grantOperator(payee.email);
  assert.equal((await listed(payee, '/operator/payouts?month=2027-07'))[0].flags.openReports, 0);

  await succeeds(operator.post(`/operator/reports/${report.id}/suspend`, {}));
  await assertFlags({ suspended: true, openReports: 0, pairCalls: 2 });
});

test('a sharer is told of an award that the asker’s report led to', async () => {
  const { asker: reporter, sharer: payee, booking } = await bookedCall(server);
  await server.travel(toMs(booking.startAt) + HOUR);
  const report = await succeeds(reportPerson(reporter, payee, { bookingId: booking.id }));
  await succeeds(operator.post(`/operator/reports/${report.id}/award`, {}));
  assert.deepEqual(await toldOfMoney(payee), [['payout_awarded', 3000]]);
});

test('a new operator’s open app is made to catch up', async () => {
  const person = await createPerson(server);
  const socket = await connect(server, person);
  await grantOperator(person.email);
  await eventually(() => socket.disconnected);
  assert.ok((await succeeds(person.get('/me'))).roles.includes('operator'));
});
