import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bookedCall,
  connect,
  createPerson,
  createSharer,
  refused,
  serverForTests,
  slotIn,
  succeeds,
} from './support/suite.js';

const server = await serverForTests();

const linesOf = async (person, { id }, query = '') =>
  String(await succeeds(person.get(`/bookings/${id}/calendar${query}`)))
    .replace(/\r\n[ \t]/g, '')
    .split('\r\n');

const values = (lines, ...names) =>
  names.map((name) => lines.find((line) => line.startsWith(`${name}:`))?.slice(name.length + 1));

test('the calendar file keeps its UID, and its SEQUENCE rises with a move and a cancellation', async () => {
  const { asker, sharer, requestId, booking } = await bookedCall(server);
  const uid = `${booking.id}@school-advice-call`;
  const event = async () =>
    values(await linesOf(asker, booking), 'UID', 'SEQUENCE', 'DTSTART', 'STATUS', 'TRIGGER');
  assert.deepEqual(await event(), [uid, '0', '20270203T110000Z', 'CONFIRMED', '-PT10M']);

  const { message } = await (await connect(server, asker)).propose(requestId, slotIn(server, 3));
  await succeeds(sharer.post(`/requests/${requestId}/proposals/${message.id}/confirm`));
  assert.deepEqual(await event(), [uid, '1', '20270204T110000Z', 'CONFIRMED', '-PT10M']);

  await succeeds(sharer.post(`/bookings/${booking.id}/cancel`));
  assert.deepEqual(await event(), [uid, '2', '20270204T110000Z', 'CANCELLED', undefined]);
});

test('it is in the reader’s language, and a nickname stays text', async () => {
  const sharer = await createSharer(server, { nickname: 'A;B,C\\\nEND:VEVENT' });
  const { asker, booking } = await bookedCall(server, { sharer });
  const english = await linesOf(asker, booking, '?language=en');
  assert.deepEqual(values(english, 'SUMMARY', 'DURATION'), [
    String.raw`Call with A\;B\,C\\\nEND:VEVENT`,
    'PT30M',
  ]);
  assert.equal(english.filter((line) => line === 'END:VEVENT').length, 1);
  assert.deepEqual(values(await linesOf(sharer, booking), 'SUMMARY'), ['Test askerさんと通話']);
});

test('long lines are folded at 75 octets, between characters', async () => {
  const nickname = '𠮷野家の三人きょうだいの母🌸受験おわり';
  const sharer = await createSharer(server, { nickname });
  const { asker, booking } = await bookedCall(server, { sharer });
  const file = String(await succeeds(asker.get(`/bookings/${booking.id}/calendar?language=ja`)));
  const tooLong = file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75);
  assert.deepEqual(tooLong, []);
  const lines = await linesOf(asker, booking, '?language=ja');
  assert.deepEqual(values(lines, 'SUMMARY'), [`${nickname}さんと通話`]);
});

test('only the booking’s two people get it', async () => {
  const { asker, booking } = await bookedCall(server);
  const route = `/bookings/${booking.id}/calendar`;
  assert.match((await asker.get(route)).headers.get('content-type'), /^text\/calendar/);
  await refused((await createPerson(server)).get(route), 404, 'not_found');
  await refused(asker.get(`${route}?language=fr`), 400, 'invalid_input');
});
