const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
/** A size field with this value is followed by a 64-bit size. */
const LARGE_SIZE_MARKER = 1;

/**
 * Tells whether an MP4 or QuickTime file has a complete `moov` box, the index without which no
 * player can open it. Reads only the headers of the top-level boxes.
 */
export async function hasMovieBox(
  fileByteCount: number,
  readBytes: (start: number, end: number) => Promise<Uint8Array>,
): Promise<boolean> {
  let offset = 0;
  while (offset + LARGE_HEADER_BYTE_COUNT <= fileByteCount) {
    const header = await readBytes(offset, offset + LARGE_HEADER_BYTE_COUNT);
    const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
    const boxByteCount =
      view.getUint32(0) === LARGE_SIZE_MARKER
        ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
        : view.getUint32(0);
    offset += boxByteCount;
    if (boxByteCount < HEADER_BYTE_COUNT || offset > fileByteCount) return false;
    if (String.fromCharCode(...header.subarray(4, HEADER_BYTE_COUNT)) === 'moov') return true;
  }
  return false;
}
