const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = '\xff\xd9';
/** A baseline frame's header, its Huffman and quantisation tables, and its restart interval. */
const NEEDED = [0xffc0, 0xffc4, 0xffdb, 0xffdd];
/** Inside a scan, 0xff is followed only by a stuffed zero or a restart's number. */
const END_OF_SCAN = /\xff[^\0\xd0-\xd7]/;

/** Comments and application data, except Adobe's, which changes what the colours mean. */
const isMetadata = (marker: number) =>
  marker === 0xfffe ||
  (marker >= 0xffe0 && marker <= 0xffef && marker !== 0xffee);

/**
 * The same picture without metadata, comments or anything after its end, and with no pixel touched.
 * Gives nothing unless the file is a baseline JPEG of one scan that runs up to its end marker.
 */
export function stripJpegMetadata(file: Buffer) {
  if (file.length < 2 || file.readUInt16BE() !== START_OF_IMAGE) {
    return undefined;
  }
  const kept = [file.subarray(0, 2)];
  for (let at = 2; at + 4 <= file.length;) {
    const marker = file.readUInt16BE(at);
    const next = at + 2 + file.readUInt16BE(at + 2);
    if (marker === START_OF_SCAN) {
      const end = END_OF_SCAN.exec(file.toString('latin1', next));
      return end?.[0] === END_OF_IMAGE
        ? Buffer.concat([...kept, file.subarray(at, next + end.index + 2)])
        : undefined;
    }
    if (NEEDED.includes(marker)) {
      kept.push(file.subarray(at, next));
    } else if (!isMetadata(marker)) {
      return undefined;
    }
    at = next;
  }
  return undefined;
}
