import { bookingActions, holdsTime } from '@advice/shared/bookingLifecycle.js';
import {
  arrangingProblem,
  proposalActions,
  proposalState,
} from '@advice/shared/proposalLifecycle.js';
import { requestActions } from '@advice/shared/requestLifecycle.js';
import { nearestSlots, slotProblem } from '@advice/shared/slots.js';

export const openProposals = (messages, thread, now) =>
  messages.filter((one) => one.kind === 'proposal' && proposalState(one, thread, now) === 'open');

/**
 * What a proposal's card shows: `{ state, actions, nearest }`. Besides the lifecycle's states there
 * are `pending` (not sent yet), `failed`, `taken`, and `ended` (confirmed, and its booking is over).
 * `refusal` is the server's last answer to a press on this card.
 */
export function proposalView(proposal, { thread, times, myId, now, lastProposalSeq }, refusal) {
  if (proposal.state)
    return { state: proposal.state === 'failed' ? 'failed' : 'pending', actions: [] };
  const state = proposalState(proposal, thread, now);

  if (state === 'confirmed') {
    if (!holdsTime(thread.booking)) return { state: 'ended', actions: [] };
    const movable = bookingActions(thread.booking, 'parent', now).includes('move');
    return { state, actions: movable ? ['calendar', 'change'] : ['calendar'] };
  }

  const arranging = !arrangingProblem(thread, now);
  const nearest = () => {
    const free = (times?.free ?? []).filter((slotAt) => !slotProblem(slotAt, now));
    return arranging ? (refusal?.details?.nearest ?? nearestSlots(free, proposal.slotAt)) : [];
  };
  if (state === 'lapsed' && proposal.seq === lastProposalSeq) {
    return { state, actions: [], nearest: nearest() };
  }
  if (state !== 'open') return { state, actions: [] };

  const actions = proposalActions(proposal, thread, myId, now).map((action) =>
    action === 'decline' ? 'counter' : action,
  );
  if (refusal?.code === 'slot_taken' || times?.taken.includes(proposal.slotAt)) {
    const left = actions.filter((action) => action !== 'confirm');
    return { state: 'taken', actions: left, nearest: nearest() };
  }
  const accepting = requestActions(thread, thread.role, now).includes('accept');
  return { state, actions: accepting ? ['accept'] : actions };
}
