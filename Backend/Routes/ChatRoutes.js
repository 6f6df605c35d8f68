import { pageQuery } from '#shared/fields.js';
import { historyQuery, readMarkSchema } from '#shared/schemas/arranging.js';
import { markRead, readHistory } from '../Services/Chat/history.js';
import { listThreads } from '../Services/Chat/listThreads.js';

export default [
  {
    method: 'get',
    path: '/threads',
    access: 'member',
    query: pageQuery,
    handle: ({ context, actor, query }) => listThreads(context, actor, query),
  },
  {
    method: 'get',
    path: '/requests/:id/messages',
    access: 'member',
    query: historyQuery,
    handle: ({ actor, params, query }) => readHistory(actor, params.id, query),
  },
  {
    method: 'post',
    path: '/requests/:id/read',
    access: 'member',
    body: readMarkSchema,
    handle: ({ context, actor, params, body }) => markRead(context, actor, params.id, body),
  },
];
