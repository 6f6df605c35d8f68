import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { NEW_CALL, newSeat, CHECK_IN_GAP, tallyCheckIn } from '../Services/Calls/tally.js';

const SEATED = { ...NEW_CALL, asker: newSeat('a'), sharer: newSeat('s') };

const anyReports = fc.array(
  fc.record({
    role: fc.constantFrom('asker', 'sharer'),
    hearing: fc.nat(9).map(Boolean),
    after: fc.nat(7).map((seconds) => seconds * 1000),
  }),
  { maxLength: 60, size: 'max' },
);

function play(reports, deadline) {
  let now = 1000;
  const timed = reports.map((report) => ({ ...report, now: (now += report.after), deadline }));
  return { call: timed.reduce(tallyCheckIn, SEATED), timed };
}

/** Whether two reports in a row by `role`, near enough, both say that it heard around `instant`. */
function vouchesFor(timed, role, instant) {
  const own = timed.filter((report) => report.role === role);
  const next = own.findIndex(({ now }) => now > instant);
  const [before, after] = [own[next - 1], own[next]];
  return before?.hearing && after.hearing && after.now - before.now <= CHECK_IN_GAP;
}

test('the count is exactly the seconds that both sides vouch for, up to the deadline', () => {
  fc.assert(
    fc.property(anyReports, fc.nat(300), (reports, lastSecond) => {
      const deadline = lastSecond * 1000;
      const { call, timed } = play(reports, deadline);
      let expected = 0;
      for (let instant = 500; instant < deadline; instant += 1000) {
        if (['asker', 'sharer'].every((role) => vouchesFor(timed, role, instant))) expected += 1000;
      }
      assert.equal(call.connectedMs, expected);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a seat that reports for a whole call keeps a short record', () => {
  const flapping = Array.from({ length: 1800 }, (_, second) => ({
    role: 'asker',
    hearing: second % 3 > 0,
    after: 1000,
  }));
  const { call } = play(flapping, Infinity);
  assert.equal(call.connectedMs, 0);
  assert.ok(call.asker.heard.length <= 4);
});
