import { randomUUID } from 'node:crypto';
import { bookedCall, completedCall, openRequest, slotIn } from './arranging.js';
import { dueCall, takeSeat } from './calls.js';
import { connect, succeeds } from './clients.js';
import { createOperator, createPerson, createSharer } from './people.js';
import { childAwaitingVerification, sampleJpeg } from './proofs.js';
import { reportPerson } from './safety.js';

/** A suspended sharer, and the report that did it. They could also have acted as an operator. */
async function suspend(server, operator, reporter) {
  const person = await createPerson(server, { roles: ['asker', 'sharer', 'operator'] });
  await succeeds(person.put('/profile', { tags: ['costs'], pricePer30: 0, availability: [] }));
  const report = await succeeds(reportPerson(reporter, person));
  await succeeds(operator.post(`/operator/reports/${report.id}/suspend`));
  return { person, report };
}

/**
 * One asker with a record of every kind, so that every route and event has a call that succeeds.
 * `sharer` is the other side of `booked`. The other threads each have a sharer of their own.
 */
export async function fullScene(server) {
  const [asker, stranger] = [await createPerson(server), await createSharer(server)];
  const operator = await createOperator(server);
  const live = await dueCall(server, { asker });
  const { seatId } = await takeSeat(server, asker, live.booking);
  await takeSeat(server, live.sharer, live.booking);
  const open = await openRequest(server, { asker, proposedSlots: [slotIn(server, 5)] });
  const completed = await completedCall(server, { asker, slotAt: slotIn(server, 1) });
  const booked = await bookedCall(server, { asker });
  const { sharer } = booked;

  const socket = await connect(server, asker);
  const { message: proposal } = await socket.propose(booked.requestId, slotIn(server, 3));
  const { message } = await socket.say(booked.requestId, 'A message for the sharer alone');
  const { child } = await childAwaitingVerification(server, { sharer });
  const report = await succeeds(
    reportPerson(asker, sharer, { bookingId: booked.booking.id, messageIds: [message.id] }),
  );
  const dueReport = await succeeds(
    reportPerson(asker, live.sharer, { bookingId: live.booking.id }),
  );
  const suspension = await suspend(server, operator, asker);
  const [payout] = (await succeeds(completed.sharer.get('/payouts'))).items;
  const [waived] = (await succeeds((await completedCall(server)).sharer.get('/payouts'))).items;
  const [notice] = (await succeeds(asker.get('/notices'))).items;
  const unasked = await createSharer(server);
  const blocked = await createSharer(server);
  await succeeds(asker.put(`/blocks/${blocked.id}`));
  await succeeds(asker.put('/saved-schools/tokyo-kaisei'));

  const threads = { live, open, completed, booked };
  const sharers = Object.values(threads).map((thread) => thread.sharer);
  for (const person of [asker, stranger, operator, unasked, blocked, ...sharers]) {
    await succeeds(person.put('/me/push-token', { token: randomUUID() }));
  }
  return {
    ...{ server, asker, sharer, stranger, operator, unasked, ...threads },
    ...{ seatId, proposal, message, child, report, dueReport, suspension, payout, waived, notice },
    jpeg: await sampleJpeg(),
  };
}
