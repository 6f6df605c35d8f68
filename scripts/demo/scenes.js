// What the people who can be signed in as find waiting for them.
import { parseInput } from '#shared/fields.js';
import { reportSchema } from '#shared/schemas/safety.js';
import { HOUR, MINUTE } from '#shared/time.js';
import { acceptRequest } from '../../Backend/Services/Requests/answerRequest.js';
import { fileReport } from '../../Backend/Services/Safety/fileReport.js';
import { ask, asOf, dayAt, holdCall, say } from './steps.js';

const ago = (context, span) => asOf(context, context.clock.now() - span);

/** A chat that ends in the sharer's proposal, which the asker can confirm. */
export async function chatUnderWay(context, asker, sharer) {
  const { id } = await ask(ago(context, 5 * HOUR), asker, sharer, {
    message: 'はじめまして。併願校の決め方と、入試当日の動き方を教えていただけますか。',
    topics: ['backup_schools'],
  });
  await acceptRequest(ago(context, 95 * MINUTE), sharer, id, {});
  await say(ago(context, 93 * MINUTE), sharer, id, 'もちろんです。ご都合はいかがですか。');
  await say(
    ago(context, 41 * MINUTE),
    asker,
    id,
    'ありがとうございます。夜8時以降だと助かります。',
  );
  const slotAt = dayAt(context, 3, '20:30');
  await say(ago(context, 12 * MINUTE), sharer, id, 'では、こちらでいかがでしょう。', slotAt);
  return id;
}

export async function incomingRequest(context, asker, sharer) {
  const { id } = await ask(ago(context, 3 * HOUR), asker, sharer, {
    message: '6年の夏から成績が伸び悩んでいます。秋以降に家庭でされたことを伺えないでしょうか。',
    topics: ['cram_school', 'study_pace'],
    slots: [dayAt(context, 2, '20:00'), dayAt(context, 4, '21:00')],
  });
  return id;
}

export async function callToRate(context, asker, sharer) {
  const { id } = await holdCall(context, {
    asker,
    sharer,
    startAt: dayAt(context, -1, '21:30'),
    message: '入学してから授業についていけるか心配です。最初の一年の様子を伺いたいです。',
    topics: ['support'],
  });
  return id;
}

export async function openReport(context, { id: bookingId, askerId, sharerId }) {
  const reason = '【見本・Sample】通話の途中で、有料の家庭教師を何度も勧められました。';
  const input = parseInput(reportSchema, { targetUserId: sharerId, bookingId, reason });
  return (await fileReport(ago(context, 20 * HOUR), { id: askerId }, input)).id;
}
