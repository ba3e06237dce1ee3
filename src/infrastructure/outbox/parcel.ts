import type { Refusal } from '@meokjul/domain/errors';
import type { MediaKind, UploadFields } from '@meokjul/domain/media';
import type { LocalFile } from '../files/localFiles';

export interface ParcelPhoto {
  /** The upload's clientId. */
  key: string;
  file: LocalFile;
  /** Set once the server has it. */
  id?: string;
}

export interface NewParcel<Body = unknown> {
  /** Also the clientId that it is sent with, so that sending it twice changes nothing. */
  id: string;
  /** Names the courier that delivers it. */
  kind: 'chat' | 'log' | 'log-photos';
  /** Parcels of one lane leave in order, one at a time. Lanes never wait for each other. */
  lane: string;
  projectId: string;
  /** What the list of unsent work shows of it. */
  excerpt: string;
  body: Body;
  photos?: ParcelPhoto[];
}

/** Something that the user has sent and the server has not yet acknowledged. */
export interface Parcel<Body = unknown> extends NewParcel<Body> {
  /** Its place in the outbox. The phone's clock can be set back, so time cannot give the order. */
  place: number;
  createdAt: string;
  photos: ParcelPhoto[];
  /** How much of its photos has been uploaded. Set only while it is being sent. */
  pct?: number;
  /** Set once several attempts in a row have not got through. */
  stalled?: boolean;
  /** Why the server turned it down. It then stands aside until its user decides. */
  refusal?: Refusal;
}

/** How one kind of parcel reaches the server. */
export interface Courier<Body = unknown> {
  photoKind: MediaKind;
  upload(
    file: LocalFile,
    fields: UploadFields,
    watch: { signal: AbortSignal; onProgress(pct: number): void },
  ): Promise<{ id: string }>;
  /** Resolves once the server has committed it. */
  send(
    parcel: Parcel<Body>,
    photoIds: string[],
    signal: AbortSignal,
  ): Promise<unknown>;
}
