export { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

/** A phone plays a remote audio track by itself, so there is nothing to start or to stop. */
export const createPlayer = () => ({
  play() {},
  resume() {},
  isPaused: () => false,
  stop() {},
});
