import { MINUTE } from '@advice/shared/time.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchChildToVerify,
  fetchProof,
  fetchVerificationList,
  postDecision,
} from '../Services/operatorDesk';
import { queryKeys } from '../Services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

const VERIFICATION = queryKeys.operator('verification');

/** verification: pending for the queue, or approved. */
export const useVerificationList = (verification) =>
  usePagedQuery({
    queryKey: [...VERIFICATION, 'list', verification],
    fetchPage: (cursor, signal) => fetchVerificationList({ verification, cursor }, signal),
    staleTime: 0,
    refetchInterval: MINUTE,
  });

export const useChildToVerify = (childId) =>
  useQuery({
    queryKey: [...VERIFICATION, 'child', childId],
    queryFn: ({ signal }) => fetchChildToVerify(childId, signal),
    gcTime: 0,
  });

/**
 * It is fetched after the child, so it is never older than the `revision` that a decision names.
 * It leaves memory with the screen.
 */
export const useProof = ({ id, proofImageRef }) =>
  useQuery({
    queryKey: [...queryKeys.operator('proof'), proofImageRef],
    queryFn: ({ signal }) => fetchProof(id, signal),
    staleTime: Infinity,
    gcTime: 0,
  });

/** A mutation of `{ decision, revision, … }`. A refusal, too, brings the screen up to date. */
export function useDecision(childId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ decision, ...body }) => postDecision(childId, decision, body),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: VERIFICATION });
    },
  });
}
