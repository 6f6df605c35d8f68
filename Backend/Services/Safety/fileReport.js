import { Refusal } from '#shared/errors.js';
import { isQuotable } from '#shared/reportLifecycle.js';
import Booking from '../../Models/Booking.js';
import ChatMessage from '../../Models/ChatMessage.js';
import { newId } from '../../Models/defineModel.js';
import Report from '../../Models/Report.js';
import Request from '../../Models/Request.js';
import { sameAsFirst } from '../../utils/database/repeats.js';
import { atomically } from '../../utils/database/transactions.js';
import { lockWithActor } from '../Accounts/people.js';
import { knownPerson } from './knownPerson.js';

const notTheirs = (field) => new Refusal('invalid_input', { fields: { [field]: 'invalid' } });

/** The server copies the words, so that nobody can be quoted saying what they did not. */
async function copyQuotes(messageIds, between) {
  const messages = await ChatMessage.find({ _id: { $in: messageIds } });
  const threadIds = [...new Set(messages.map(({ requestId }) => requestId))];
  const shared = await Request.countDocuments({ _id: { $in: threadIds }, ...between });
  if (messages.length < messageIds.length || shared < threadIds.length) {
    throw notTheirs('messageIds');
  }
  return messages
    .filter(isQuotable)
    .sort((one, other) => one.sentAt - other.sentAt || one.seq - other.seq)
    .map(({ senderId, body, sentAt }) => ({ senderId, body, sentAt }));
}

const sharedBy = (actor, targetUserId) => ({ participants: { $all: [actor.id, targetUserId] } });

async function store(context, actor, { messageIds, ...report }) {
  const { targetUserId, bookingId } = report;
  await knownPerson(actor, targetUserId);
  // Also keeps a quote from being copied while its author's deletion is erasing it.
  await lockWithActor(actor, targetUserId);
  const between = sharedBy(actor, targetUserId);
  if (bookingId && !(await Booking.exists({ _id: bookingId, ...between }))) {
    throw notTheirs('bookingId');
  }
  const quotes = await copyQuotes(messageIds, between);
  return Report.add({ ...report, quotes, reporterId: actor.id, createdAt: context.clock.now() });
}

async function repeated(first, actor, { targetUserId, bookingId, reason, messageIds }) {
  const quotes = await copyQuotes(messageIds, sharedBy(actor, targetUserId));
  return sameAsFirst(first, { targetUserId, bookingId, reason, quotes }, { reportId: first.id });
}

/** Its target is not told. A repeat of a `clientId` gives the first report. */
export const fileReport = (context, actor, { clientId = newId(), ...input }) =>
  atomically(async () => {
    const first = await Report.findOne({ reporterId: actor.id, clientId });
    const { id, reporterId, targetUserId, bookingId, reason, createdAt } = first
      ? await repeated(first, actor, input)
      : await store(context, actor, { ...input, clientId });
    return { id, reporterId, targetUserId, bookingId, reason, createdAt };
  });

/** For account deletion: a quote is a message text too. The reports stay for the operator. */
export const eraseQuotesOf = (userId) =>
  Report.updateMany(
    { $or: [{ reporterId: userId }, { targetUserId: userId }] },
    { 'quotes.$[theirs].body': '' },
    { arrayFilters: [{ 'theirs.senderId': userId }] },
  );
