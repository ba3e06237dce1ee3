import type { ErrorCode } from '@meokjul/domain/errors';
import type { ImageSize, MediaKind } from '@meokjul/domain/media';
import type { Access } from '@meokjul/domain/route';
import type { Actor, Context, Transaction } from '../../infrastructure/context';
import type { Spool } from './spool';
import type { MediaRow } from './tables';

/** A file ready to be kept, with the bytes of each size that it is served in. */
export interface Content {
  mime: string;
  fileName: string;
  sizeBytes: number;
  width?: number;
  height?: number;
  sizes: Partial<Record<ImageSize, Uint8Array | AsyncIterable<Uint8Array>>>;
  /** A thumbnail that is still being generated. Only the COMMIT waits for it; if it rejects, the file is not kept. */
  pendingThumbnail?: Promise<Uint8Array>;
}

/** An upload as it arrived. */
export interface Received {
  spool: Pick<Spool, 'read' | 'getPath'>;
  sizeBytes: number;
  fileName: string;
}

/** How one kind of file is taken in and given out. The slice that owns the kind writes it. */
export interface KindRule {
  uploaders: Access;
  inProject: boolean;
  limit: { bytes: number; refusal: ErrorCode };
  /** The top-level directory in the file store; `files` unless set. */
  directory?: string;
  /** Refuses bytes that are not usable as this kind. */
  prepare(context: Context, received: Received): Promise<Content>;
  /** For a kind that its upload publishes. Runs in the upload's transaction, one at a time in a project and in the order that they are listed. */
  publish?(tx: Transaction, file: MediaRow): Promise<MediaRow>;
  /** For a kind with its own rule of who may fetch it. The bytes are never cached. */
  reveal?(context: Context, actor: Actor, file: MediaRow): Promise<Buffer>;
}

/** A kind without a rule is one that only the server makes. */
export type KindRules = Partial<Record<MediaKind, KindRule>>;
