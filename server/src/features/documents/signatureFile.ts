import {
  inkBox,
  penWidth,
  strokePath,
  type Signature,
} from '@meokjul/domain/signature';
import sharp from 'sharp';
import type { Context, Transaction } from '../../infrastructure/context';
import { withNewFile } from '../media';

const LONG_EDGE = 1000;
const THINNEST_LINE = 4;

function toSvg(signature: Signature) {
  const ink = inkBox(signature);
  // The pad's size is the client's word, and a tiny one must not thin the line to nothing.
  const pen = Math.max(
    penWidth(signature),
    (Math.max(ink.width, ink.height) * THINNEST_LINE) / LONG_EDGE,
  );
  const { x, y, width, height } = inkBox(signature, 2 * pen);
  const pixels = (length: number) =>
    Math.ceil((length * LONG_EDGE) / Math.max(width, height));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels(width)}" height="${pixels(height)}" viewBox="${x} ${y} ${width} ${height}">
    <path d="${signature.strokes.map(strokePath).join('')}" fill="none" stroke="#0F172A" stroke-width="${pen}" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}

type Keep = (owner: {
  projectId: string;
  uploadedBy: string;
}) => Promise<string>;

/**
 * Draws a signature as a PNG, then runs `work` in a transaction, where `keep` stores it and gives its id.
 * Call it outside any transaction.
 */
export async function withSignatureFile<Result>(
  context: Context,
  signature: Signature,
  work: (tx: Transaction, keep: Keep) => Promise<Result>,
) {
  const { data, info } = await sharp(Buffer.from(toSvg(signature)))
    .flatten({ background: 'white' })
    .png()
    .toBuffer({ resolveWithObject: true });
  const content = {
    mime: 'image/png',
    fileName: 'signature.png',
    sizeBytes: info.size,
    width: info.width,
    height: info.height,
    sizes: { full: data },
  };
  return withNewFile(context, content, (tx, list) =>
    work(
      tx,
      async owner =>
        (await list({ ...owner, kind: 'signature', audience: 'project' })).id,
    ),
  );
}
