import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { newClientId } from '../../utils/state/clientId';
import { queryKeys } from '../Services/queryKeys';
import {
  answerProposal,
  answerRequest,
  fetchFreeTimes,
  fetchRequests,
  sendRequest,
} from '../Services/requests';
import { useArrangingAction } from './useArrangingAction';
import { usePagedQuery } from './usePagedQuery';

/** The requests awaiting a reply in which the reader has `role`, oldest first. */
export const useOpenRequests = (role, options) =>
  usePagedQuery({
    queryKey: queryKeys.requests(role),
    fetchPage: (cursor, signal) => fetchRequests({ role, status: 'open' }, cursor, signal),
    meta: { persist: true },
    ...options,
  });

/** Every attempt from one form carries the same id, so a retry cannot make a second request. */
export function useSendRequest(childId) {
  const [clientId] = useState(newClientId);
  return useArrangingAction((values) => sendRequest({ ...values, childId, clientId }));
}

/** `mutate({ action, slotAt?, reason? })` */
export const useAnswerRequest = (id) =>
  useArrangingAction(({ action, ...body }) => answerRequest(id, action, body));

/** `mutate(action)`: confirm, withdraw, or accept the open request with this proposal's time. */
export const useAnswerProposal = (proposal) =>
  useArrangingAction((action) =>
    action === 'accept'
      ? answerRequest(proposal.requestId, action, { slotAt: proposal.slotAt })
      : answerProposal(proposal, action),
  );

/** Stored, so that times can be proposed offline. The server checks each one again. */
export const useFreeTimes = ({ requestId, sharerId }, options) =>
  useQuery({
    queryKey: queryKeys.freeTimes(requestId ?? sharerId),
    queryFn: ({ signal }) => fetchFreeTimes({ requestId, sharerId }, signal),
    staleTime: 0,
    meta: { persist: true },
    ...options,
  });
