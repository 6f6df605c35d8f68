// The phones' twins, through each library's own JavaScript down to a stand-in for its native half.
import { startActivityAsync } from 'expo-intent-launcher';
import { AppState, Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';

jest.unmock('react-native-webrtc');
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../app.json').expo }));

const nativeModule = (...methods) =>
  Object.fromEntries(
    ['addListener', 'removeListeners', ...methods].map((name) => [name, jest.fn(async () => {})]),
  );

const { WebRTCModule, InCallManager, RNBackgroundActions } = Object.assign(NativeModules, {
  WebRTCModule: nativeModule(
    ...['requestPermission', 'getUserMedia', 'mediaStreamRelease', 'mediaStreamRemoveTrack'],
    ...['mediaStreamTrackRelease', 'mediaStreamTrackSetEnabled'],
  ),
  InCallManager: nativeModule('start', 'stop', 'setForceSpeakerphoneOn'),
  RNBackgroundActions: nativeModule('start', 'stop'),
});

// The libraries read their native halves as they load, so these load after the lines above.
const { closeMicrophone, openMicrophone } = jest.requireActual('../utils/call/microphone');
const { askForHeadsets, routeCallAudio, routeToSpeaker } = jest.requireActual(
  '../utils/call/audioRoute',
);
const { keepCallAlive } = jest.requireActual('../utils/call/keepCallAlive.android');
const { openAppSettings } = jest.requireActual('../utils/device/systemSettings');

const settle = () => new Promise((resolve) => setTimeout(resolve));
const undo = [];

function onAndroid(version) {
  undo.push(jest.replaceProperty(Platform, 'OS', 'android').restore);
  undo.push(jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version).mockRestore);
}

afterEach(() => {
  undo
    .splice(0)
    .reverse()
    .forEach((restore) => restore());
  jest.clearAllMocks();
});

test('a refused microphone is told apart from one that will not open', async () => {
  WebRTCModule.requestPermission.mockResolvedValue(false);
  await expect(openMicrophone()).rejects.toMatchObject({ microphone: 'denied' });

  WebRTCModule.requestPermission.mockResolvedValue(true);
  WebRTCModule.getUserMedia.mockImplementation((_asked, _ok, fail) => fail('AbortError', 'Busy'));
  await expect(openMicrophone()).rejects.toMatchObject({ microphone: 'unavailable' });
});

test('only the microphone is asked for, and closing it frees the device', async () => {
  const track = { id: 'voice', kind: 'audio', enabled: true, readyState: 'live', settings: {} };
  WebRTCModule.requestPermission.mockResolvedValue(true);
  WebRTCModule.getUserMedia.mockImplementation((_asked, ok) => ok('stream', [track]));
  closeMicrophone(await openMicrophone());
  expect(WebRTCModule.requestPermission.mock.calls).toEqual([['microphone']]);
  expect(WebRTCModule.mediaStreamTrackRelease).toHaveBeenCalledWith('voice');
});

test('speaker on is forced, and speaker off goes back to the earpiece or headset', () => {
  const stop = routeCallAudio();
  expect(InCallManager.start).toHaveBeenCalledWith('audio', true, '');
  routeToSpeaker(true);
  routeToSpeaker(false);
  // 1 forces the speaker, 0 is the usual route, and -1 would force the earpiece.
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[1], [0]]);
  stop();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('Bluetooth is asked for from Android 12 on, and nowhere else', async () => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  await askForHeadsets();
  onAndroid(30);
  await askForHeadsets();
  expect(request).not.toHaveBeenCalled();
  onAndroid(31);
  await askForHeadsets();
  expect(request).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
});

test('Android’s microphone service starts once, only in front, and stops with the call', async () => {
  onAndroid(34);
  AppState.currentState = 'background';
  const stop = keepCallAlive({ title: 'On a call', text: 'Tap to return' });
  expect(RNBackgroundActions.start).not.toHaveBeenCalled();

  const [, changed] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = 'active';
  changed();
  changed();
  await settle();
  expect(RNBackgroundActions.start.mock.calls).toEqual([
    [expect.objectContaining({ taskTitle: 'On a call', foregroundServiceType: ['microphone'] })],
  ]);
  expect(RNBackgroundActions.stop).not.toHaveBeenCalled();
  stop();
  await settle();
  expect(RNBackgroundActions.stop).toHaveBeenCalledTimes(1);
});

test('settings open at this app’s own page', () => {
  openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  onAndroid(34);
  openAppSettings();
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.APPLICATION_DETAILS_SETTINGS', {
    data: expect.stringMatching(/^package:\w+(\.\w+)+$/),
  });
});
