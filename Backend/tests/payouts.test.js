import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '#shared/time.js';
import OperatorAction from '../Models/OperatorAction.js';
import { addressOf } from '../Services/Accounts/operatorCommands.js';
import { changeAccount } from '../Services/Accounts/sessions.js';
import {
  completedCall,
  createOperator,
  createPerson,
  createSharer,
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
    '',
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
  await assert.rejects(addressOf(sharer.id), /has been deleted/);
  const [group] = (await ledger('month=2027-03&status=unpaid')).items;
  assert.deepEqual(group.sharer, { id: sharer.id, nickname: null, deleted: true });
  assert.deepEqual((await succeeds(operator.get('/operator/payouts/months'))).items, [
    { month: '2027-03', hasUnpaid: true },
    { month: '2027-02', hasUnpaid: true },
  ]);
});
