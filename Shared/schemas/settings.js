import { z } from 'zod';
import { pageQuery, recordId, setOf } from '../fields.js';
import { MAX_PAGE_SIZE } from '../limits.js';
import { NOTICE_SETTINGS } from '../notices.js';

export const notificationsSchema = z.partialRecord(z.enum(NOTICE_SETTINGS), z.boolean());

export const pushTokenSchema = z.object({
  token: z.string().trim().min(1, 'required').max(4096, 'too_long'),
});

export const noticeListQuery = pageQuery.extend({ seen: z.stringbool().optional() });

export const seenNoticesSchema = z.object({ ids: setOf(recordId, MAX_PAGE_SIZE) });
