import { pageQuery } from '#shared/fields.js';
import {
  markPaidSchema,
  payoutFileQuery,
  payoutListQuery,
  payoutTotalsQuery,
} from '#shared/schemas/operator.js';
import { listEarnings } from '../Services/Payouts/earnings.js';
import { listPayoutMonths, listPayouts, payoutTotals } from '../Services/Payouts/ledger.js';
import { markPaid } from '../Services/Payouts/markPaid.js';
import { payoutFile } from '../Services/Payouts/payoutFile.js';

export default [
  {
    method: 'get',
    path: '/payouts',
    access: 'member',
    query: pageQuery,
    handle: ({ actor, query }) => listEarnings(actor, query),
  },
  { method: 'get', path: '/operator/payouts/months', access: 'operator', handle: listPayoutMonths },
  {
    method: 'get',
    path: '/operator/payouts/totals',
    access: 'operator',
    query: payoutTotalsQuery,
    handle: ({ query }) => payoutTotals(query),
  },
  {
    method: 'get',
    path: '/operator/payouts',
    access: 'operator',
    query: payoutListQuery,
    handle: ({ query }) => listPayouts(query),
  },
  {
    method: 'get',
    path: '/operator/payouts.csv',
    access: 'operator',
    query: payoutFileQuery,
    handle: ({ query }) => payoutFile(query),
    send: (response, { name, text }) => response.attachment(name).send(text),
  },
  {
    method: 'post',
    path: '/operator/payouts/paid',
    access: 'operator',
    body: markPaidSchema,
    handle: ({ context, actor, body }) => markPaid(context, actor, body),
  },
];
