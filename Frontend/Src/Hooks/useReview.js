import { MINUTE } from '@advice/shared/time.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchChildForReview,
  fetchProof,
  fetchReviewList,
  postDecision,
} from '../Services/operatorDesk';
import { queryKeys } from '../Services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

const REVIEW = queryKeys.operator('review');

/** verification: pending for the queue, or approved. */
export const useReviewList = (verification) =>
  usePagedQuery({
    queryKey: [...REVIEW, 'list', verification],
    fetchPage: (cursor, signal) => fetchReviewList({ verification, cursor }, signal),
    staleTime: 0,
    refetchInterval: MINUTE,
  });

export const useChildForReview = (childId) =>
  useQuery({
    queryKey: [...REVIEW, 'child', childId],
    queryFn: ({ signal }) => fetchChildForReview(childId, signal),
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
      queryClient.invalidateQueries({ queryKey: REVIEW });
    },
  });
}
