import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { frontendDir, projectRoot } from '../../Backend/utils/startup/paths.js';

const require = createRequire(path.join(frontendDir, 'package.json'));

/** Runs a program to its end. Resolves to `{ ok, output }`, and rejects only when aborted. */
export function runCommand([program, ...args], { cwd = projectRoot, env, ...options } = {}) {
  return new Promise((resolve, reject) => {
    const child = spawn(program, args, {
      cwd,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
      ...options,
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text) => (output += text));
    }
    child.on('error', (error) => (output += `${error.message}\n`));
    child.on('close', (code) => {
      if (options.signal?.aborted) reject(options.signal.reason);
      else resolve({ ok: code === 0, output });
    });
  });
}

export const packageFolder = (name) => path.dirname(require.resolve(`${name}/package.json`));

/** The command line of an installed package's program, which needs no shell on any system. */
export function toolCommand(packageName, ...args) {
  const folder = packageFolder(packageName);
  const { bin } = require(path.join(folder, 'package.json'));
  const script = typeof bin === 'string' ? bin : (bin[packageName] ?? Object.values(bin)[0]);
  return [process.execPath, path.join(folder, script), ...args];
}

export function expoExport(platforms, outputDir, { flags = [], signal } = {}) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  return runCommand(
    toolCommand('expo', 'export', ...targets, '--output-dir', outputDir, ...flags),
    {
      cwd: frontendDir,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
      signal,
    },
  );
}
