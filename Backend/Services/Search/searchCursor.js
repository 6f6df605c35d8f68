import { z } from 'zod';
import { Refusal } from '#shared/errors.js';
import { recordId } from '#shared/fields.js';
import { SLOT_LENGTH } from '#shared/limits.js';
import { isKept } from './catalogue.js';

const cursorSchema = z.object({
  at: z.int().multipleOf(SLOT_LENGTH),
  since: z.number(),
  after: z.object({
    coversAll: z.boolean(),
    lead: z.number(),
    score: z.int(),
    turn: z.int(),
    id: recordId,
  }),
});

/** The search's ranking time, the `stamp` of its first page, and the rank of its last result. */
export const writeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor(cursor, now) {
  let position;
  try {
    position = cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal('invalid_input', { fields: { cursor: 'invalid' } });
  }
  if (!isKept(position.at, now)) throw new Refusal('search_expired');
  return position;
}
