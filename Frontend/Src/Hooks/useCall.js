import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { callOf } from '../Services/Call';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** This device's call for one booking: its state, which is empty for any other, and its controls. */
export function useCall(bookingId) {
  const { state, end, setMuted, setSpeaker } = callOf(useSession().account);
  const snapshot = useStore(state);
  return { ...(snapshot.booking?.id === bookingId && snapshot), end, setMuted, setSpeaker };
}

/** A mutation. Its error has `microphone` if that was the obstacle, and else the server's `code`. */
export function useStartCall(bookingId, onStarted) {
  const { t } = useTranslation();
  const call = callOf(useSession().account);
  return useMutation({
    mutationFn: () => call.start(bookingId, t('call.ongoing', { returnObjects: true })),
    onSuccess: onStarted,
  });
}
