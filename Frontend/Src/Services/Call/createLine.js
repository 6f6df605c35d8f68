import { playTrack, RTCPeerConnection } from '../../../utils/webrtc';

/**
 * One try at carrying the audio: a peer connection, used once. A step that fails is left at that,
 * since a line that stays silent is replaced whatever the cause.
 */
export function createLine({ rtcConfiguration, microphone, send }) {
  const peer = new RTCPeerConnection(rtcConfiguration);
  let stopPlaying = () => {};
  let closed = false;
  // Both ways in order, because a candidate means nothing before its description.
  let steps = Promise.resolve();
  const inTurn = (step) => {
    steps = steps.then(() => closed || step()).catch(() => {});
  };

  async function describe(description) {
    await peer.setLocalDescription(description);
    await send({ type: description.type, sdp: description.sdp });
  }

  async function take({ type, ...signal }) {
    if (type === 'candidate') return peer.addIceCandidate(signal);
    await peer.setRemoteDescription({ type, sdp: signal.sdp });
    if (type === 'offer') await describe(await peer.createAnswer());
  }

  for (const track of microphone.getTracks()) peer.addTrack(track, microphone);
  peer.addEventListener('track', ({ track }) => {
    stopPlaying = playTrack(track);
  });
  peer.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    inTurn(() => send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex }));
  });

  return {
    offer: () => inTurn(async () => describe(await peer.createOffer())),
    receive: (signal) => inTurn(() => take(signal)),
    /** Packets, not loudness: they go on arriving while the other side is muted. */
    async packetsReceived() {
      const reports = await peer.getStats().catch(() => new Map());
      return [...reports.values()].find(({ type }) => type === 'inbound-rtp')?.packetsReceived ?? 0;
    },
    close() {
      closed = true;
      stopPlaying();
      peer.close();
    },
  };
}
