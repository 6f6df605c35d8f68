import { pageQuery } from '#shared/fields.js';
import {
  closePayoutsSchema,
  markPaidSchema,
  payoutFileQuery,
  payoutListQuery,
  payoutTotalsQuery,
} from '#shared/schemas/operator.js';
import { listEarnings } from '../Services/Payouts/earnings.js';
import { listPayoutMonths, listPayouts, payoutTotals } from '../Services/Payouts/ledger.js';
import { showPayeeAddress } from '../Services/Payouts/payeeAddress.js';
import { payoutFile } from '../Services/Payouts/payoutFile.js';
import { closePayouts, markPaid } from '../Services/Payouts/settle.js';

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
    handle: ({ actor, query }) => listPayouts(actor, query),
  },
  {
    method: 'get',
    path: '/operator/payouts.csv',
    access: 'operator',
    query: payoutFileQuery,
    handle: ({ actor, query }) => payoutFile(actor, query),
    send: (response, { name, text }) => response.attachment(name).send(text),
  },
  {
    method: 'post',
    path: '/operator/payouts/paid',
    access: 'operator',
    body: markPaidSchema,
    handle: ({ context, actor, body }) => markPaid(context, actor, body),
  },
  {
    method: 'post',
    path: '/operator/payouts/close',
    access: 'operator',
    body: closePayoutsSchema,
    handle: ({ context, actor, body }) => closePayouts(context, actor, body),
  },
  {
    method: 'post',
    path: '/operator/payouts/:id/address',
    access: 'operator',
    handle: ({ context, actor, params }) => showPayeeAddress(context, actor, params.id),
  },
];
