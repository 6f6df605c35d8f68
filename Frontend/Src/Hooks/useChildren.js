import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { newClientId } from '../../utils/state/clientId';
import {
  changeChild,
  createChild,
  deleteChild,
  fetchChildren,
  uploadProof,
} from '../Services/children';
import { queryKeys } from '../Services/queryKeys';

/** A query whose data is the list of one's own children, oldest registration first. */
export const useChildren = () =>
  useQuery({
    queryKey: queryKeys.children(),
    queryFn: ({ signal }) => fetchChildren(signal),
    staleTime: 0,
    meta: { persist: true },
  });

/** Gives `edit(list => list)`, which shows a change at once and then reads the server's list. */
function useEditChildren() {
  const queryClient = useQueryClient();
  return (edit) => {
    queryClient.setQueryData(queryKeys.children(), (list) => list && edit(list));
    queryClient.invalidateQueries({ queryKey: queryKeys.children() });
    queryClient.invalidateQueries({ queryKey: queryKeys.sharer() });
  };
}

const withChild = (child) => (list) =>
  list.some(({ id }) => id === child.id)
    ? list.map((each) => (each.id === child.id ? child : each))
    : [...list, child];

/**
 * Gives `save(details, proof)` for one form, of a new child or of `child`. After a failure at any
 * step it can be called again, with the same details or others, and still makes one child.
 */
export function useSaveChild(child) {
  const edit = useEditChildren();
  const [clientId] = useState(newClientId);
  const stored = useRef(child);
  const keep = (saved) => {
    stored.current = saved;
    edit(withChild(saved));
  };
  return async (details, proof) => {
    if (!stored.current) keep(await createChild({ ...details, clientId }));
    // Only what the person changed, so that a form left open over April 1 undoes no rollover.
    const changes = Object.entries(details).filter(([key, value]) => value !== stored.current[key]);
    if (changes.length > 0) keep(await changeChild(stored.current.id, Object.fromEntries(changes)));
    if (proof) keep(await uploadProof(stored.current.id, proof.part));
    return stored.current;
  };
}

export function useRemoveChild() {
  const edit = useEditChildren();
  return useMutation({
    mutationFn: deleteChild,
    onSuccess: (_nothing, childId) => edit((list) => list.filter(({ id }) => id !== childId)),
  });
}
