import { BOOKING_TRANSITIONS } from '#shared/bookingLifecycle.js';
import { pageQuery } from '#shared/fields.js';
import { REPORT_ACTIONS } from '#shared/reportLifecycle.js';
import { shownBookingSchema } from '#shared/schemas/arranging.js';
import { reportListQuery, reportSchema } from '#shared/schemas/safety.js';
import { block, listBlocks, readBlock, unblock } from '../Services/Safety/blocks.js';
import { fileReport } from '../Services/Safety/fileReport.js';
import { listReports } from '../Services/Safety/reportViews.js';
import { resolveReport } from '../Services/Safety/resolveReport.js';

export default [
  {
    method: 'get',
    path: '/blocks',
    access: 'member',
    query: pageQuery,
    handle: ({ actor, query }) => listBlocks(actor, query),
  },
  {
    method: 'get',
    path: '/blocks/:id',
    access: 'member',
    handle: ({ actor, params }) => readBlock(actor, params.id),
  },
  {
    method: 'put',
    path: '/blocks/:id',
    access: 'member',
    handle: ({ context, actor, params }) => block(context, actor, params.id),
  },
  {
    method: 'delete',
    path: '/blocks/:id',
    access: 'member',
    handle: ({ actor, params }) => unblock(actor, params.id),
  },
  {
    method: 'post',
    path: '/reports',
    access: 'member',
    limit: 'reportsByAccount',
    body: reportSchema,
    status: 201,
    handle: ({ context, actor, body }) => fileReport(context, actor, body),
  },
  {
    method: 'get',
    path: '/operator/reports',
    access: 'operator',
    query: reportListQuery,
    handle: ({ actor, query }) => listReports(actor, query),
  },
  ...REPORT_ACTIONS.map((action) => ({
    method: 'post',
    path: `/operator/reports/:id/${action}`,
    access: 'operator',
    body: action in BOOKING_TRANSITIONS ? shownBookingSchema : undefined,
    handle: ({ context, actor, params, body }) =>
      resolveReport(context, actor, params.id, action, body),
  })),
];
