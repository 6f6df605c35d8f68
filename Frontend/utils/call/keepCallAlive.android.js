import { AppState } from 'react-native';
import ForegroundService from 'react-native-background-actions';
import { logEvent } from '../state/deviceLog';

const untilStopped = () => new Promise(() => {});

/**
 * Android silences the microphone behind a locked screen, unless a foreground service holds it.
 * `title` and `text` are for its notification. Gives the function that stops it.
 */
export function keepCallAlive({ title, text }) {
  let started = null;

  // Android lets a microphone service start only while the app is in front.
  function startIfInFront() {
    if (AppState.currentState !== 'active') return;
    started ??= ForegroundService.start(untilStopped, {
      taskName: 'call',
      taskTitle: title,
      taskDesc: text,
      // The drawable that the expo-notifications plugin makes from our icon.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      foregroundServiceType: ['microphone'],
    }).catch((error) => {
      logEvent('call', 'foreground service failed', error);
      started = null;
    });
  }

  const subscription = AppState.addEventListener('change', startIfInFront);
  startIfInFront();
  return () => {
    subscription.remove();
    started?.then(() => ForegroundService.stop());
  };
}
