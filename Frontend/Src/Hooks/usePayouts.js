import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchPayoutMonths,
  fetchPayouts,
  fetchPayoutTotals,
  postPaid,
  savePayoutFile,
} from '../Services/operatorDesk';
import { queryKeys } from '../Services/queryKeys';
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

/** A mutation of a list of payout ids. It is pending until the list shows the change. */
export function useMarkPaid(onMarked) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: postPaid,
    onSuccess(answer) {
      onMarked(answer);
      return queryClient.invalidateQueries({ queryKey: PAYOUTS });
    },
  });
}

export const useSavePayoutFile = () => useMutation({ mutationFn: savePayoutFile });
