import { MINUTE } from '@advice/shared/time.js';

/** Downloads a text file, as UTF-8. A byte order mark in `text` is kept. */
export async function saveFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the person has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
