import { logEvent } from '../state/deviceLog';
import { mediaDevices } from './webrtc';

// Browsers refuse with the first, and react-native-webrtc with the second.
const DENIALS = ['NotAllowedError', 'SecurityError'];

const problem = (microphone) => Object.assign(new Error(microphone), { microphone });

/**
 * Asks for the microphone if need be, and gives its stream. A failure has `microphone`: denied,
 * unavailable or insecure.
 */
export async function openMicrophone() {
  if (!mediaDevices) throw problem('insecure');
  try {
    return await mediaDevices.getUserMedia({ audio: true });
  } catch ({ name }) {
    logEvent('call', 'microphone failed', name);
    throw problem(DENIALS.includes(name) ? 'denied' : 'unavailable');
  }
}

export function closeMicrophone(stream) {
  for (const track of stream.getTracks()) track.stop();
  // On a phone `stop` only disables a track. This frees the device.
  stream.release?.();
}
