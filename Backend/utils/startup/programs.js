import { accessSync, constants, statSync } from 'node:fs';
import path from 'node:path';

// This runs before anything is installed, so it cannot use a library.

function isProgram(file) {
  try {
    accessSync(file, constants.X_OK);
    return statSync(file).isFile();
  } catch {
    return false;
  }
}

/** The full path of the first of these programs that is on PATH, or undefined. */
export function findOnPath(...names) {
  const suffix = process.platform === 'win32' ? '.exe' : '';
  const folders = (process.env.PATH ?? '').split(path.delimiter).filter(Boolean);
  return names
    .flatMap((name) => folders.map((folder) => path.resolve(folder, name + suffix)))
    .find(isProgram);
}
