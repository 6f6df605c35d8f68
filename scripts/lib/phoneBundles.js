import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { frontendDir } from '../../Backend/utils/startup/paths.js';
import { expoExport, packageFolder, runCommand } from './commands.js';

const OUTPUT = path.join(frontendDir, '.cache', 'phones');

/** Hermes ships none for Linux on Arm. */
const COMPILER = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

/** It finds syntax that phones refuse. Expo's own run also optimises, which takes six times as long. */
function compile({ bundle }) {
  const file = path.join(OUTPUT, bundle);
  const program = path.join(packageFolder('hermes-compiler'), 'hermesc', COMPILER);
  return runCommand([program, '-O0', '-w', '-emit-binary', '-out', `${file}.hbc`, file]);
}

/** Exports the app for iOS and Android, and compiles both. Resolves to `{ ok, output }`. */
export async function checkPhoneBundles() {
  const flags = ['--no-bytecode', '--no-minify'];
  const exported = await expoExport(['ios', 'android'], OUTPUT, { flags });
  if (!exported.ok || !COMPILER) return exported;
  const { fileMetadata } = JSON.parse(await readFile(path.join(OUTPUT, 'metadata.json'), 'utf8'));
  const compiled = await Promise.all([fileMetadata.ios, fileMetadata.android].map(compile));
  return compiled.find(({ ok }) => !ok) ?? exported;
}
