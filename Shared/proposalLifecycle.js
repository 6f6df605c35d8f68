import { bookingActionProblem, holdsTime } from './bookingLifecycle.js';
import { counterpartIn, isThreadWritable, requestStatus } from './requestLifecycle.js';
import { slotProblem } from './slots.js';

/** Why no time can be proposed or confirmed in the thread now, or null. */
export function arrangingProblem(thread, now) {
  if (!isThreadWritable(thread, now)) return 'thread_closed';
  if (thread.booking?.status === 'completed') return 'already_talked';
  return holdsTime(thread.booking) ? bookingActionProblem(thread.booking, 'move', now) : null;
}

/**
 * 'open', 'confirmed', 'replaced', 'withdrawn' or 'lapsed'. A proposal is a message, and messages
 * never change, so its state is read from the thread: `confirmedSeq` is the proposal that was
 * confirmed last, and `settledSeq` the card that said so, which closes every proposal before it.
 */
export function proposalState(proposal, thread, now) {
  if (proposal.seq === thread.confirmedSeq) return 'confirmed';
  if (thread.withdrawnSeqs.includes(proposal.seq)) return 'withdrawn';
  if (proposal.seq < thread.settledSeq) return 'replaced';
  const threadIsAlive = requestStatus(thread, now) === 'open' || !arrangingProblem(thread, now);
  return threadIsAlive && !slotProblem(proposal.slotAt, now) ? 'open' : 'lapsed';
}

/** The buttons on a proposal's card: 'confirm' and 'counter' (Another time), or 'withdraw'. */
export function proposalActions(proposal, thread, userId, now) {
  if (arrangingProblem(thread, now) || proposalState(proposal, thread, now) !== 'open') return [];
  return proposal.senderId === userId ? ['withdraw'] : ['confirm', 'counter'];
}

/** The id of the person whom the thread is waiting for, or null. */
export function whoseTurn(thread, now) {
  if (requestStatus(thread, now) === 'open') return thread.sharerId;
  if (arrangingProblem(thread, now)) return null;
  const last = thread.lastMessage;
  const awaitsAnswer = last.kind === 'proposal' && proposalState(last, thread, now) === 'open';
  if (holdsTime(thread.booking) && !awaitsAnswer) return null;
  return last.senderId ? counterpartIn(thread, last.senderId) : thread.askerId;
}
