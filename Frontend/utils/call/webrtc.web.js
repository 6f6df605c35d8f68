import { logFailure } from '../state/deviceLog';

export const { RTCPeerConnection } = window;
/** Undefined unless the page came over HTTPS or from this computer. */
export const { mediaDevices } = navigator;

/**
 * Plays a remote track. Safari does not autoplay an element that is outside the page, and any
 * browser may refuse `play()` or pause later. It then stays paused until `resume` runs in a tap.
 */
export function createPlayer() {
  const audio = new Audio();
  function resume() {
    if (audio.srcObject) audio.play().catch(logFailure('call', 'play'));
  }
  return {
    play(track) {
      audio.srcObject = new MediaStream([track]);
      resume();
    },
    resume,
    isPaused: () => audio.paused,
    stop() {
      audio.srcObject = null;
    },
  };
}
