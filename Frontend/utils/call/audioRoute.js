import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

export const canChooseSpeaker = true;

/** From Android 12 on, a Bluetooth headset is used only with this. A refusal stops nothing else. */
export async function askForHeadsets() {
  if (Platform.OS !== 'android' || Platform.Version < 31) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

/** Earpiece or headset, and the screen off at the ear. Gives the function that undoes it. */
export function routeCallAudio() {
  InCallManager.start({ media: 'audio' });
  return () => InCallManager.stop();
}

// Off is null, the usual route: false would force the earpiece even with a headset on.
export const routeToSpeaker = (on) => InCallManager.setForceSpeakerphoneOn(on || null);
