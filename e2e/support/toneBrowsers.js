import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { temporaryFolder } from '../../Backend/tests/support/processes.js';
import { launchBrowser } from '../../scripts/lib/browser.js';

/** In hertz. Neither is a harmonic of the other. */
export const TONES = { asker: 440, sharer: 1000 };
const SAMPLE_RATE = 48_000;

/** One second of a tone as a WAV file. It pulses, or noise suppression would take it for a hum. */
function toneFile(hertz) {
  const samples = Int16Array.from({ length: SAMPLE_RATE }, (_, index) => {
    const turn = (2 * Math.PI * index) / SAMPLE_RATE;
    return 12_000 * Math.sin(turn * hertz) * Math.max(0, Math.sin(turn * 3));
  });
  const header = Buffer.alloc(44);
  header.write('RIFF....WAVEfmt ....................data');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  // The format's length; PCM in one channel; the rates; 2 bytes and 16 bits to a sample.
  [16, 0x1_0001, SAMPLE_RATE, SAMPLE_RATE * 2, 0x10_0002].forEach((field, index) =>
    header.writeUInt32LE(field, 16 + index * 4),
  );
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

async function launchWithTone(hertz) {
  const file = path.join(temporaryFolder(), 'tone.wav');
  await writeFile(file, toneFile(hertz));
  return launchBrowser([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${file}`,
    '--allow-loopback-in-peer-connection',
  ]);
}

/** A browser for each role, whose microphone gives that role's tone. */
export async function launchToneBrowsers() {
  const [asker, sharer] = await Promise.all([TONES.asker, TONES.sharer].map(launchWithTone));
  return { asker, sharer };
}
