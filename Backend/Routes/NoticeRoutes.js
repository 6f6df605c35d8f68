import { noticeListQuery, seenNoticesSchema } from '#shared/schemas/settings.js';
import { listNotices, markSeen } from '../Services/Notices/ownNotices.js';

export default [
  {
    method: 'get',
    path: '/notices',
    access: 'account',
    query: noticeListQuery,
    handle: ({ actor, query }) => listNotices(actor, query),
  },
  {
    method: 'post',
    path: '/notices/seen',
    access: 'account',
    body: seenNoticesSchema,
    handle: ({ context, actor, body }) => markSeen(context, actor, body),
  },
];
