// What sample people do, each step through the schema and the service that a real person's would.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseInput } from '#shared/fields.js';
import { nickname as nicknameSchema } from '#shared/schemas/accounts.js';
import { newRequestSchema } from '#shared/schemas/arranging.js';
import { newChildSchema, profileSchema } from '#shared/schemas/sharers.js';
import {
  DAY,
  japanDayStart,
  MINUTE,
  minutesOfDay,
  schoolYear,
  SECOND,
  toIso,
} from '#shared/time.js';
import { uploadsFolder } from '../../Backend/Embedded/dataFolder.js';
import Booking from '../../Backend/Models/Booking.js';
import User from '../../Backend/Models/User.js';
import { transitionBooking } from '../../Backend/Services/Bookings/transitionBooking.js';
import { createChatState, postMessage } from '../../Backend/Services/Chat/postMessage.js';
import { registerChild } from '../../Backend/Services/Children/ownChildren.js';
import { submitProof } from '../../Backend/Services/Children/proofs.js';
import { acceptRequest } from '../../Backend/Services/Requests/answerRequest.js';
import { createRequest } from '../../Backend/Services/Requests/createRequest.js';
import { writeReview } from '../../Backend/Services/Reviews/writeReview.js';
import { saveProfile } from '../../Backend/Services/Sharers/ownProfile.js';
import { atomically } from '../../Backend/utils/database/transactions.js';

/** The server's context as of another instant. Nobody's phone rings for what happened then. */
export const asOf = (context, instant) => ({
  ...context,
  clock: { now: () => instant },
  push: { send: async () => {} },
});

/** A time of day in Japan, `days` from today. */
export const dayAt = (context, days, time) =>
  japanDayStart(context.clock.now()) + days * DAY + minutesOfDay(time) * MINUTE;

export const addressOf = (mailbox) => `${mailbox}@example.com`;

/** Signing in would hash the one password again for each of them, which takes seconds in all. */
export const addPerson = (context, { mailbox, name, role, passwordHash }) =>
  User.add({
    email: addressOf(mailbox),
    passwordHash,
    authSubject: randomUUID(),
    nickname: nicknameSchema.parse(`${name}（見本）`),
    roles: [role],
    createdAt: context.clock.now(),
  });

/** Saves the profile, and gives the child, waiting in the verification queue. */
export async function setUpSharer(context, person, { profile, child }, proof) {
  const intro = `${profile.intro}\n【見本・Sample】`;
  const fields = parseInput(profileSchema, { ...profile, intro });
  await saveProfile(context, person, fields, { create: true });
  const entryYear = schoolYear(context.clock.now()) - child.grade + 1;
  const details = parseInput(newChildSchema, { ...child, entryYear });
  const { id } = await registerChild(context, person, details);
  const file = path.join(uploadsFolder(context.config.dataDir), id);
  await writeFile(file, proof);
  return submitProof(context, person, id, file).finally(() => rm(file));
}

export function ask(context, asker, { childId }, { slots = [], ...fields }) {
  const input = { ...fields, childId, proposedSlots: slots.map(toIso) };
  return createRequest(context, asker, parseInput(newRequestSchema, input));
}

/** A text, or with `slotAt` a proposal. */
export const say = (context, sender, requestId, body, slotAt) =>
  postMessage({ ...context, chat: createChatState(context) }, sender, {
    requestId,
    clientId: randomUUID(),
    body,
    ...(slotAt ? { kind: 'proposal', slotAt: toIso(slotAt) } : { kind: 'text' }),
  });

/** A request on the day before `startAt`, accepted with that time. Gives the booking. */
export async function book(context, { asker, sharer, startAt, ...fields }) {
  const asked = asOf(context, startAt - DAY);
  const request = await ask(asked, asker, sharer, { ...fields, slots: [startAt] });
  const answered = asOf(context, startAt - DAY + 40 * MINUTE);
  const accepted = await acceptRequest(answered, sharer, request.id, { slotAt: toIso(startAt) });
  return Booking.findById(accepted.bookingId);
}

/**
 * A past call, from its request to its review if it has one. It is one transaction, or the running
 * server would sweep the half-made booking away as a no-show.
 */
export const holdCall = (context, { review, minutes = 27, ...call }) =>
  atomically(async () => {
    const { id, participants } = await book(context, call);
    // Only real audio makes the server count seconds, so these are written in.
    const talked = await Booking.change(
      { _id: id },
      {
        status: 'live',
        joined: participants,
        connectedAt: call.startAt,
        actualSeconds: (minutes * MINUTE) / SECOND,
      },
    );
    const ended = asOf(context, call.startAt + minutes * MINUTE);
    const booking = await transitionBooking(ended, talked, 'complete');
    if (review) await writeReview(ended, call.asker, id, review);
    return booking;
  });
