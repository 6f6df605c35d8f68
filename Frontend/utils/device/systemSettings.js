import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** Opens this app's page in the system's settings. Null on the web, where no page can. */
export function openAppSettings() {
  if (Platform.OS !== 'android') return Linking.openSettings();
  return startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
    data: `package:${Constants.expoConfig.android.package}`,
  });
}
