import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { newClientId } from '../../utils/state/clientId';
import { queryKeys } from '../Services/queryKeys';
import { fetchReports, resolveReport, sendReport } from '../Services/safety';
import { usePagedQuery } from './usePagedQuery';

const REPORTS = queryKeys.operator('reports');

/** Every attempt from one form carries the same id, so a retry cannot file a second report. */
export function useSendReport(targetUserId) {
  const [clientId] = useState(newClientId);
  return (values) => sendReport({ ...values, targetUserId, clientId });
}

/** status: one of REPORT_STATUSES. */
export const useReports = (status) =>
  usePagedQuery({
    queryKey: [...REPORTS, status],
    fetchPage: (cursor, signal) => fetchReports(status, cursor, signal),
    staleTime: 0,
  });

/** Other reports may be about the same person or booking, and offer the same buttons. */
function updated(report, changed) {
  if (report.id === changed.id) return changed;
  return {
    ...report,
    ...(report.targetUserId === changed.targetUserId && { target: changed.target }),
    ...(report.bookingId === changed.bookingId && { booking: changed.booking }),
  };
}

/**
 * `mutate(action)`. The report stays where it is until its list is next read: a second action may
 * be due, and the next card must not slide under the pointer.
 */
export function useResolveReport(id) {
  const queryClient = useQueryClient();
  const show = (changed) => (list) =>
    list && {
      ...list,
      pages: list.pages.map((page) => ({
        ...page,
        items: page.items.map((report) => updated(report, changed)),
      })),
    };
  return useMutation({
    mutationFn: (action) => resolveReport(id, action),
    onSuccess(changed) {
      queryClient.invalidateQueries({
        queryKey: queryKeys.operator(),
        predicate: ({ queryKey }) => queryKey[1] !== REPORTS[1],
      });
      queryClient.setQueriesData({ queryKey: REPORTS }, show(changed));
    },
    // Another operator got there first.
    onError: ({ status }) =>
      void (status === 409 && queryClient.invalidateQueries({ queryKey: REPORTS })),
  });
}
