import { logFailure } from '../state/deviceLog';
import { createStore } from '../state/createStore';
import { deviceStorage } from '../storage/storage';

// A reading is late by its time on the network, so smaller differences are noise.
export const NOISE_MS = 1000;

export const serverClock = createStore({ offset: 0 });

/** The server's time in epoch milliseconds, right even when the device's clock is not. */
export const serverNow = () => Date.now() + serverClock.getSnapshot().offset;

export function noteServerTime(ms) {
  if (!Number.isFinite(ms) || Math.abs(ms - serverNow()) < NOISE_MS) return;
  const offset = ms - Date.now();
  serverClock.set({ offset });
  // Losing this write only costs the correction until the next reply.
  deviceStorage.write('clockOffset', offset).catch(logFailure('storage', 'save clock offset'));
}

export async function loadServerTime() {
  serverClock.set({ offset: (await deviceStorage.read('clockOffset')) ?? 0 });
}
