const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = 0xffd9;
/** A baseline frame's header, its Huffman and quantisation tables, and its restart interval. */
const REQUIRED_MARKERS = [0xffc0, 0xffc4, 0xffdb, 0xffdd];

export const hasJpegSignature = (file: Buffer) =>
  file.length >= 2 && file.readUInt16BE() === START_OF_IMAGE;

/** Comments and application data, except Adobe's, which changes what the colours mean. */
const isMetadata = (marker: number) =>
  marker === 0xfffe ||
  (marker >= 0xffe0 && marker <= 0xffef && marker !== 0xffee);

/** Inside a scan, 0xff is followed only by a stuffed zero or a restart's number. */
const isScanData = (marker: number) =>
  marker === 0xff00 || (marker >= 0xffd0 && marker <= 0xffd7);

/** The offset of the marker that ends the scan whose data begins at `start`. */
function findScanEnd(file: Buffer, start: number) {
  for (let offset = start; offset + 1 < file.length; offset++) {
    if (file[offset] === 0xff && !isScanData(file.readUInt16BE(offset))) {
      return offset;
    }
  }
  return undefined;
}

/**
 * The same picture without metadata, comments or anything after its end, and with no pixel touched.
 * Gives nothing unless the file is a baseline JPEG of one scan that runs up to its end marker.
 */
export function stripJpegMetadata(file: Buffer) {
  if (!hasJpegSignature(file)) {
    return undefined;
  }
  const segments = [file.subarray(0, 2)];
  for (let offset = 2; offset + 4 <= file.length;) {
    const marker = file.readUInt16BE(offset);
    const segmentEnd = offset + 2 + file.readUInt16BE(offset + 2);
    if (marker === START_OF_SCAN) {
      const scanEnd = findScanEnd(file, segmentEnd);
      return scanEnd && file.readUInt16BE(scanEnd) === END_OF_IMAGE
        ? Buffer.concat([...segments, file.subarray(offset, scanEnd + 2)])
        : undefined;
    }
    if (REQUIRED_MARKERS.includes(marker)) {
      segments.push(file.subarray(offset, segmentEnd));
    } else if (!isMetadata(marker)) {
      return undefined;
    }
    offset = segmentEnd;
  }
  return undefined;
}
