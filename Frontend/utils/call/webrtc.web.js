export const { RTCPeerConnection } = window;
/** Undefined unless the page came over HTTPS or from this computer. */
export const { mediaDevices } = navigator;

/** Gives the function that stops it. */
export function playTrack(track) {
  const player = new Audio();
  player.autoplay = true;
  player.srcObject = new MediaStream([track]);
  return () => {
    player.srcObject = null;
  };
}
