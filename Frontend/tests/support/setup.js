import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { session } from '../../Src/Services/session';
import { serverClock } from '../../utils/network/serverTime';
import { answerWith, refusal } from './network';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// It throws on import without its native half.
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}));
// `serveStandIn` gives it its body.
jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));

jest.mock('expo-secure-store', () => jest.requireActual('./keychain'));

// FlashList's own Jest set-up is broken. It only needs sizes, which Jest has no layout to give.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

beforeEach(async () => {
  onlineManager.setOnline(true);
  serverClock.set({ offset: 0 });
  answerWith(() => refusal('not_found'));
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  await act(async () => session.getSnapshot().account?.expire());
});
