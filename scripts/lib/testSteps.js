import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { frontendDir, projectRoot } from '../../Backend/utils/startup/paths.js';
import { runCommand, toolCommand } from './commands.js';
import { checkPhoneBundles } from './phoneBundles.js';

export const STEPS_AT_ONCE = Math.min(3, availableParallelism());
const workers = Math.max(1, Math.floor(availableParallelism() / 2));

const tool = (...command) => runCommand(toolCommand(...command));

function nodeTests(folder) {
  const files = readdirSync(path.join(projectRoot, folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name));
  if (files.length === 0) return { ok: false, output: `${folder} has no tests.` };
  // The backend's are the longest step, so they must not be left to finish on a part of the cores.
  const flags = [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${Math.max(2, availableParallelism())}`,
  ];
  return runCommand([process.execPath, ...flags, ...files]);
}

// Node 20 keeps its WebSocket client behind a flag.
const BROWSER_FLAGS = [
  '--test-reporter=spec',
  ...(globalThis.WebSocket ? [] : ['--experimental-websocket']),
];

/**
 * Longest first, so that the cores finish together. A step marked `alone` runs after the rest, and
 * one marked `onRequest` only when it is named.
 */
export const testSteps = [
  { name: 'web', run: () => runCommand([process.execPath, 'scripts/buildWeb.js']) },
  { name: 'backend', quick: true, needs: 'mongod', run: () => nodeTests('Backend/tests') },
  { name: 'phones', run: checkPhoneBundles },
  {
    name: 'screens',
    quick: true,
    run: () =>
      runCommand(toolCommand('jest', '--ci', `--maxWorkers=${workers}`), { cwd: frontendDir }),
  },
  { name: 'offline', needs: 'mongod', run: () => nodeTests('e2e') },
  { name: 'lint', quick: true, run: () => tool('eslint', '--max-warnings', '0', '.') },
  { name: 'rules', quick: true, run: () => nodeTests('Shared/tests') },
  { name: 'format', quick: true, run: () => tool('prettier', '--check', '--cache', '.') },
  { name: 'launcher', needs: 'mongod', run: () => nodeTests('scripts/tests') },
  {
    name: 'journeys',
    // Calls carry real audio, which a busy machine breaks up.
    alone: true,
    needs: 'browser',
    run: () => runCommand(toolCommand('@playwright/test', 'test'), { stdio: 'inherit' }),
  },
  {
    name: 'browsers',
    alone: true,
    onRequest: true,
    needs: 'mongod',
    run: () => runCommand([process.execPath, ...BROWSER_FLAGS, 'e2e/otherBrowsers/journey.js']),
  },
];
