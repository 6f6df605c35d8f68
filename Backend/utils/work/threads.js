import { parentPort, Worker } from 'node:worker_threads';

/**
 * Runs `program`, which calls `serveThread`, on a thread of its own. `ask(name, ...values)` resolves
 * to what its function of that name gives. A thread with nothing to answer lets the process end.
 */
export function startThread(program, workerData) {
  const worker = new Worker(program, { execArgv: [], workerData });
  const unanswered = new Map();
  let asked = 0;

  worker.on('message', ({ number, result, error, code }) => {
    const { resolve, reject } = unanswered.get(number);
    unanswered.delete(number);
    if (unanswered.size === 0) worker.unref();
    if (error) reject(Object.assign(error, { code }));
    else resolve(result);
  });

  return {
    ask: (name, ...values) =>
      new Promise((resolve, reject) => {
        unanswered.set((asked += 1), { resolve, reject });
        worker.ref();
        worker.postMessage({ number: asked, name, values });
      }),
    stop: () => worker.terminate(),
  };
}

export function serveThread(functions) {
  parentPort.on('message', async ({ number, name, values }) => {
    try {
      parentPort.postMessage({ number, result: await functions[name](...values) });
    } catch (error) {
      // An error loses its own fields on the way.
      parentPort.postMessage({ number, error, code: error.code });
    }
  });
}
