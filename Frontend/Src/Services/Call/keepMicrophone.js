import { closeMicrophone, openMicrophone } from '../../../utils/call/microphone';
import { createStore } from '../../../utils/state/createStore';
import { logEvent } from '../../../utils/state/deviceLog';
import { pause } from '../../../utils/state/turns';

/** In milliseconds. The system takes a moment to choose its next default microphone. */
const TRY_AGAIN_AFTER = 1000;
const TRIES = 3;

async function reopen(isWanted, tries = TRIES) {
  try {
    return await openMicrophone();
  } catch ({ microphone }) {
    if (microphone === 'denied' || tries === 1) return null;
    await pause(TRY_AGAIN_AFTER);
    return isWanted() ? reopen(isWanted, tries - 1) : null;
  }
}

/**
 * A call's microphone. In a browser its track ends when a headset is unplugged, and the default
 * microphone then takes its place in `source`. `onLost` is called if there is none.
 */
export function keepMicrophone(first, onLost) {
  const source = createStore({});
  let muted = false;
  let closed = false;

  function take(stream) {
    const [track] = stream.getTracks();
    track.enabled = !muted;
    source.set({ stream, track });
    if (track.readyState === 'ended') replace();
    else track.addEventListener('ended', replace);
  }

  async function replace() {
    if (closed) return;
    logEvent('call', 'microphone ended');
    const next = await reopen(() => !closed);
    if (closed) return next && closeMicrophone(next);
    if (!next) return onLost();
    closeMicrophone(source.getSnapshot().stream);
    take(next);
  }

  take(first);
  return {
    source,
    setMuted(value) {
      muted = value;
      source.getSnapshot().track.enabled = !muted;
    },
    close() {
      closed = true;
      closeMicrophone(source.getSnapshot().stream);
    },
  };
}
