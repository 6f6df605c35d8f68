import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { logFailure } from '../../utils/state/deviceLog';
import { queryKeys } from '../Services/queryKeys';
import { markThreadRead } from '../Services/requests';
import { useOnline } from './useOnline';

// A burst of messages makes one call.
const SETTLE_MS = 200;

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState === 'active';

/** Marks the thread read up to `seq`, but only while its screen and the app are both in front. */
export function useReadMark({ id, readSeq }, seq) {
  const queryClient = useQueryClient();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(subscribeToAppState, isInFront);
  const online = useOnline();
  const marked = useRef(0);
  const due = focused && inFront && online && seq > readSeq;

  useEffect(() => {
    if (!due || seq <= marked.current) return undefined;
    async function mark() {
      await markThreadRead(id, seq);
      marked.current = Math.max(marked.current, seq);
      await queryClient.invalidateQueries({ queryKey: queryKeys.threads() });
    }
    // If it fails, the thread stays unread until its next message or visit.
    const timer = setTimeout(() => mark().catch(logFailure('chat', 'mark read')), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [due, id, seq, queryClient]);
}
