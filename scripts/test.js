// `npm test` runs the suite, `npm run test:quick` the quick ones, and `npm test -- NAME...` those named.
import { StartupError } from '../Backend/utils/startup/StartupError.js';
import { runToEnd } from './lib/entryPoint.js';
import { installMissingLibraries } from './lib/install.js';
import { STEPS_AT_ONCE, testSteps } from './lib/testSteps.js';

const TALLY = /^(ℹ (pass|skipped) [1-9]\d*|Tests: .*)$/gm;
const SKIP_REASON = /^\s*﹣ .*$/gm;

const secondsSince = (start) => `${((performance.now() - start) / 1000).toFixed(1)} s`;

function chooseSteps(args) {
  if (args.length === 0) return testSteps.filter((step) => !step.onRequest);
  if (args.join() === '--quick') return testSteps.filter((step) => step.quick);
  const names = testSteps.map((step) => step.name);
  const unknown = args.find((name) => !names.includes(name));
  if (unknown)
    throw new StartupError(`No step is named ${unknown}. Choose from ${names.join(', ')}.`);
  return testSteps.filter((step) => args.includes(step.name));
}

async function installNeeds(steps) {
  await installMissingLibraries();
  if (steps.some((step) => step.needs)) {
    const { findMongod } = await import('../Backend/Embedded/mongodBinary.js');
    await findMongod({ onProgress: console.log });
  }
  if (steps.some((step) => step.needs === 'browser')) {
    const { installMissingBrowser } = await import('./lib/installBrowser.js');
    await installMissingBrowser();
  }
}

async function runStep({ name, run }) {
  const start = performance.now();
  const { ok, output } = await Promise.resolve()
    .then(run)
    .catch((error) => ({ output: error.stack }));
  const tally = (output.match(TALLY) ?? []).join(', ').replace(/ℹ |Tests: +/g, '');
  const line = `${ok ? 'ok    ' : 'FAILED'} ${name.padEnd(9)}${secondsSince(start).padStart(8)}  ${tally}`;
  const skipped = output.match(SKIP_REASON) ?? [];
  console.log((ok ? [line, ...skipped] : [output, line]).join('\n'));
  return { ok, line };
}

async function runSideBySide(steps, atOnce) {
  const waiting = [...steps];
  const results = [];
  const lanes = Array.from({ length: atOnce }, async () => {
    while (waiting.length > 0) results.push(await runStep(waiting.shift()));
  });
  await Promise.all(lanes);
  return results;
}

await runToEnd(async () => {
  const start = performance.now();
  const steps = chooseSteps(process.argv.slice(2));
  await installNeeds(steps);
  console.log(`Running ${steps.map((step) => step.name).join(', ')}`);

  const together = steps.filter((step) => !step.alone);
  const alone = steps.filter((step) => step.alone);
  const results = [
    ...(await runSideBySide(together, STEPS_AT_ONCE)),
    ...(await runSideBySide(alone, 1)),
  ];

  const failures = results.filter((result) => !result.ok).length;
  console.log(`\n${results.map((result) => result.line).join('\n')}`);
  const verdict = failures > 0 ? `${failures} of ${results.length} steps failed` : 'All passed';
  console.log(`\n${verdict}, in ${secondsSince(start)}.`);
  process.exitCode = failures > 0 ? 1 : 0;
});
