import { realpathSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { StartupError } from '../../Backend/utils/startup/StartupError.js';

export const isEntryPoint = (moduleUrl) =>
  Boolean(process.argv[1]) && realpathSync(process.argv[1]) === fileURLToPath(moduleUrl);

/** Runs a command's body. A mendable failure is one line, and anything else keeps its stack. */
export async function runToEnd(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
}
