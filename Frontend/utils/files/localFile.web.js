/** A picked file's `size`, its first `count` bytes, and `asPart(type)` for a FormData. */
export async function openLocalFile(uri, count) {
  const blob = await (await fetch(uri)).blob();
  const head = new Uint8Array(await blob.slice(0, count).arrayBuffer());
  return { size: blob.size, head, asPart: (type) => new Blob([blob], { type }) };
}
