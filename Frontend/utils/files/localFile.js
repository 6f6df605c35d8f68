import { File } from 'expo-file-system';

/** A picked file's `size`, its first `count` bytes, and `asPart(type)` for a FormData. */
export async function openLocalFile(uri, count) {
  const file = new File(uri);
  const handle = file.open();
  try {
    const asPart = (type) => ({ uri, type, name: 'proof' });
    return { size: file.size, head: handle.readBytes(count), asPart };
  } finally {
    handle.close();
  }
}
