import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nickname } from '../schemas/accounts.js';
import { slotStart, topicList, wholeNumber } from '../fields.js';

const outcome = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  return error ? error.issues[0].message : data;
};

test('lengths count characters as people see them', () => {
  const family = '👨‍👩‍👧‍👦';
  assert.equal(outcome(nickname, family), 'too_short');
  assert.equal(outcome(nickname, family.repeat(20)), family.repeat(20));
  assert.equal(outcome(nickname, family.repeat(21)), 'too_long');
  assert.equal(outcome(nickname, 'ab'.repeat(400)), 'too_long');
});

test('stray spaces and unprintable characters are dropped, and nothing to see is nothing', () => {
  assert.equal(outcome(nickname, '　はな\n の\u202e母\u0000 '), 'はな の母');
  assert.equal(outcome(nickname, 'か\u3099く'), 'がく');
  assert.equal(outcome(nickname, '\u200b\u3164\u200b'), 'required');
});

test('a number is the same however it is typed', () => {
  for (const typed of [3000, '3000', ' ３，０００円', '￥3,000']) {
    assert.equal(outcome(wholeNumber(), typed), 3000);
  }
  for (const typed of ['3.5', '', 'many', 1.5])
    assert.equal(outcome(wholeNumber(), typed), 'invalid');
});

test('a slot needs its zone and a whole minute', () => {
  for (const typed of [
    '2027-02-12T20:00+09:00',
    '2027-02-12T06:00:00-05:00',
    '2027-02-12T11:00:00.000Z',
  ]) {
    assert.equal(outcome(slotStart, typed), '2027-02-12T11:00:00.000Z');
  }
  for (const typed of ['2027-02-12T20:00:00', '2027-02-12T11:00:30Z', '2027-02-30T11:00:00Z', 5]) {
    assert.equal(outcome(slotStart, typed), 'invalid_time');
  }
});

test('a list drops repeats, and one that is too long is refused unread', () => {
  assert.deepEqual(outcome(topicList, ['clubs', 'costs', 'clubs']), ['clubs', 'costs']);
  assert.equal(outcome(topicList, Array(10_000).fill({})), 'too_many');
});
