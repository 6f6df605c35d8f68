/** A failure that the person starting the server can mend. It is shown as one line, with no stack. */
export class StartupError extends Error {
  name = 'StartupError';
}
