import { useQuery } from '@tanstack/react-query';
import {
  fetchPayoutMonths,
  fetchPayouts,
  fetchPayoutTotals,
  postPaid,
  savePayoutFile,
} from '../Services/operatorDesk';
import { queryKeys } from '../Services/queryKeys';
import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

const PAYOUTS = queryKeys.operator('payouts');

export const usePayoutMonths = () =>
  useQuery({
    queryKey: [...PAYOUTS, 'months'],
    queryFn: ({ signal }) => fetchPayoutMonths(signal),
  });

export const usePayoutTotals = (month) =>
  useQuery({
    queryKey: [...PAYOUTS, 'totals', month],
    queryFn: ({ signal }) => fetchPayoutTotals(month, signal),
    staleTime: 0,
  });

/** One month's payouts by sharer. filter: `{ month, status? }`. */
export const usePayouts = (filter) =>
  usePagedQuery({
    queryKey: [...PAYOUTS, filter],
    fetchPage: (cursor, signal) => fetchPayouts({ ...filter, cursor }, signal),
    staleTime: 0,
  });

/** `run(ids)`. A repeat is harmless: its reply names those that were already paid. */
export const useMarkPaid = () => useAction(postPaid, { refreshes: 'payouts' });

export const useSavePayoutFile = () => useAction(savePayoutFile);
