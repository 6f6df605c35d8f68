import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a text file to the share sheet, as UTF-8. A byte order mark in `text` is kept. */
export async function saveFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType });
}
