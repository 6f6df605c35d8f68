export const LOG_ENTRIES = 300;
const DETAIL_LENGTH = 60;

const entries = [];

// An error's message can quote what it failed on, such as an SDP with its credentials.
const wordFor = (detail) => String(detail?.code ?? detail?.name ?? detail).slice(0, DETAIL_LENGTH);

/**
 * Notes a change of state or a failure, for a person to copy from Settings. `details` are ids,
 * states and errors, of which only the code or name is kept. Never pass text that someone wrote.
 */
export function logEvent(area, event, ...details) {
  const words = details.filter((detail) => detail != null).map(wordFor);
  entries.push([new Date().toISOString(), area, event, ...words].join(' '));
  if (entries.length > LOG_ENTRIES) entries.shift();
}

/** For a failure that the person need not be told of: `work().catch(logFailure('call', 'leave'))`. */
export const logFailure = (area, step) => (error) => logEvent(area, `${step} failed`, error);

export const readLog = () => entries.join('\n');

export function clearLog() {
  entries.length = 0;
}
