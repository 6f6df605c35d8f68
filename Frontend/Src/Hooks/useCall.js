import { useTranslation } from 'react-i18next';
import { callOf } from '../Services/Call';
import { useAction } from './useAction';
import { useSession } from './useSession';
import { useStore } from './useStore';

/** This device's call for one booking: its state, which is empty for any other, and its controls. */
export function useCall(bookingId) {
  const { state, end, setMuted, setSpeaker } = callOf(useSession().account);
  const snapshot = useStore(state);
  return { ...(snapshot.booking?.id === bookingId && snapshot), end, setMuted, setSpeaker };
}

/** An action. Its error has `microphone` if that was the obstacle, and else the server's `code`. */
export function useStartCall(bookingId) {
  const { t } = useTranslation();
  const call = callOf(useSession().account);
  return useAction(() => call.start(bookingId, t('call.ongoing', { returnObjects: true })));
}
