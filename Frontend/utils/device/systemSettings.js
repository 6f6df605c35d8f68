import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

const openOwnPage = (action) =>
  startActivityAsync(action, { data: `package:${Constants.expoConfig.android.package}` });

/** Opens this app's page in the system's settings. Null on the web, where no page can. */
export function openAppSettings() {
  if (Platform.OS !== 'android') return Linking.openSettings();
  return openOwnPage(ActivityAction.APPLICATION_DETAILS_SETTINGS);
}

/** From Android 12, a reminder is on time only with leave for exact alarms. Null elsewhere. */
export const openAlarmSettings =
  Platform.OS === 'android' && Platform.Version >= 31
    ? () => openOwnPage(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM)
    : null;
