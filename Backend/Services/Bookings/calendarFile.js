import { createEvent } from 'ics';
import { TALK_OPENS_BEFORE } from '#shared/limits.js';
import { schoolById } from '#shared/schools.js';
import { MINUTE, toMs } from '#shared/time.js';
import ChatMessage from '../../Models/ChatMessage.js';
import { bookingView } from './bookingViews.js';
import { ownBooking } from './ownBookings.js';

const APP_NAME = 'School Advice Call';

const WORDS = {
  en: {
    title: (name) => `Call with ${name ?? 'a former member'}`,
    how: `Open ${APP_NAME} and press Start talk.`,
  },
  ja: {
    title: (name) => `${name ? `${name}さん` : '退会したユーザー'}と通話`,
    how: `${APP_NAME} を開き、「通話を始める」を押してください。`,
  },
};

const LINE_OCTETS = 75;

/** RFC 5545 limits a line by octets. `ics` counts characters, and a Japanese one takes three. */
function refold(text) {
  let octets = 0;
  return text.replace(/\r\n[ \t]/g, '').replace(/\r\n|./gsu, (character) => {
    const width = Buffer.byteLength(character);
    octets = character === '\r\n' ? 0 : octets + width;
    if (octets <= LINE_OCTETS) return character;
    octets = 1 + width;
    return `\r\n ${character}`;
  });
}

/** Every move and every ending leaves a card, so their number only rises. */
async function revisionOf({ id }) {
  return (await ChatMessage.countDocuments({ 'card.bookingId': id })) - 1;
}

/** A booking as an iCalendar file. Its UID never changes, so a later file updates the same event. */
export async function calendarFile(context, actor, bookingId, { language }) {
  const booking = await bookingView(actor.id, await ownBooking(actor, bookingId));
  const words = WORDS[language];
  const title = words.title(booking.counterpart.deleted ? null : booking.counterpart.nickname);
  const cancelled = booking.status === 'cancelled';
  const alarm = {
    action: 'display',
    description: title,
    trigger: { minutes: TALK_OPENS_BEFORE / MINUTE, before: true },
  };
  const { error, value } = createEvent({
    productId: `-//${APP_NAME}//Bookings//EN`,
    uid: `${booking.id}@school-advice-call`,
    sequence: await revisionOf(booking),
    timestamp: context.clock.now(),
    start: toMs(booking.startAt),
    duration: { minutes: booking.durationMin },
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    title,
    description: [schoolById(booking.child.schoolId)?.name, words.how].filter(Boolean).join('\n'),
    alarms: cancelled ? [] : [alarm],
  });
  if (error) throw error;
  return refold(value);
}
