/** Every rule reads the time from an injected clock, in epoch milliseconds. */
export const systemClock = { now: () => Date.now() };
