import { SECOND } from '#shared/time.js';

/** Check-ins further apart than this say nothing about the time between them. */
export const CHECK_IN_GAP = 10 * SECOND;

// A booking's `call` is `{ asker, sharer, connectedMs, connectedAt }`, in epoch milliseconds. Each
// side has one seat, whatever its devices: `{ id, reportedAt, hearing, heard }`, where `heard`
// lists the latest `[from, to]` stretches in which it heard the other.

export const NEW_CALL = {
  asker: null,
  sharer: null,
  connectedMs: 0,
  connectedAt: null,
  version: 0,
};

export const newSeat = (id) => ({ id, reportedAt: null, hearing: false, heard: [] });

export const otherRole = (role) => (role === 'asker' ? 'sharer' : 'asker');

export const isPresent = (seat, now) =>
  Boolean(seat?.reportedAt) && now - seat.reportedAt <= CHECK_IN_GAP;

/** Stretches that touch become one, and those that no later check-in can overlap are dropped. */
function withStretch(heard, [from, to]) {
  const start = heard.at(-1)?.[1] === from ? heard.at(-1)[0] : from;
  return [...heard.filter(([, end]) => end < start && end > to - CHECK_IN_GAP), [start, to]];
}

/**
 * The call after one side's check-in. Two check-ins in a row that say `hearing` vouch for the time
 * between them, and time is counted when the second side vouches for it.
 */
export function tallyCheckIn(call, { role, hearing, now, deadline }) {
  const before = call[role];
  // Two processes' clocks may disagree a little, and a seat's time never runs backwards.
  const seat = { ...before, hearing, reportedAt: Math.max(now, before.reportedAt) };
  if (!hearing || !before.hearing || !isPresent(before, now)) return { ...call, [role]: seat };

  const [from, to] = [before.reportedAt, seat.reportedAt];
  const shared = (call[otherRole(role)]?.heard ?? [])
    .map(([start, end]) => [Math.max(start, from), Math.min(end, to, deadline)])
    .filter(([start, end]) => start < end);
  return {
    ...call,
    [role]: { ...seat, heard: withStretch(seat.heard, [from, to]) },
    connectedMs: shared.reduce((sum, [start, end]) => sum + end - start, call.connectedMs),
    connectedAt: call.connectedAt ?? shared[0]?.[0] ?? null,
  };
}
