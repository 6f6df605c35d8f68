import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import {
  changeChild,
  createChild,
  deleteChild,
  fetchChildren,
  uploadProof,
} from '../Services/children';
import { queryKeys } from '../Services/queryKeys';
import { useAction } from './useAction';

/** A query whose data is the list of one's own children, oldest registration first. */
export const useChildren = () =>
  useQuery({
    queryKey: queryKeys.children(),
    queryFn: ({ signal }) => fetchChildren(signal),
    staleTime: 0,
    meta: { persist: true },
  });

const editList = (queryClient, edit) =>
  queryClient.setQueryData(queryKeys.children(), (list) => list && edit(list));

const withChild = (child) => (list) =>
  list.some(({ id }) => id === child.id)
    ? list.map((each) => (each.id === child.id ? child : each))
    : [...list, child];

/** The child that this try makes, or that an earlier one with other details had made. */
const createOnce = (details) =>
  createChild(details).catch(async (error) => {
    if (error.code !== 'already_sent') throw error;
    return (await fetchChildren()).find(({ id }) => id === error.details.childId);
  });

/**
 * `run({ proof, ...details })` for one form, of a new child or of `child`. After a failure at any
 * step it can be run again, with the same details or others, and still makes one child.
 */
export function useSaveChild(child) {
  const stored = useRef(child);
  async function save({ proof, ...details }, { clientId, queryClient }) {
    const keep = (saved) => {
      stored.current = saved;
      editList(queryClient, withChild(saved));
    };
    if (!stored.current) keep(await createOnce({ ...details, clientId }));
    // Only what the person changed, so that a form left open over April 1 undoes no rollover.
    const changes = Object.entries(details).filter(([key, value]) => value !== stored.current[key]);
    if (changes.length > 0) keep(await changeChild(stored.current.id, Object.fromEntries(changes)));
    if (proof) keep(await uploadProof(stored.current.id, proof.part));
    return stored.current;
  }
  return useAction(save, { refreshes: 'ownListing' });
}

export function useRemoveChild(childId) {
  const isAnother = ({ id }) => id !== childId;
  async function remove(_nothing, { queryClient }) {
    await deleteChild(childId);
    editList(queryClient, (list) => list.filter(isAnother));
  }
  return useAction(remove, {
    refreshes: 'ownListing',
    isDone: (_nothing, { queryClient }) =>
      queryClient.getQueryData(queryKeys.children())?.every(isAnother),
  });
}
