import { asRefusal } from '../network/asRefusal.js';

/** Runs `job(context)` at each interval, one run at a time, until the function given is called. */
export function repeat(context, job, intervalMs) {
  let running = null;
  const timer = setInterval(() => {
    running ??= job(context)
      .catch((error) => asRefusal(error, context.log))
      .finally(() => (running = null));
  }, intervalMs);
  return () => {
    clearInterval(timer);
    return running;
  };
}
