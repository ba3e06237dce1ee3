import { Refusal } from '@meokjul/domain/errors';
import {
  clientFrame,
  frameNames,
  type ClientFrame,
  type FrameNames,
} from '@meokjul/domain/socket';
import { validated } from '../http/refusals';

const MAX_FRAME_BYTES = 64 * 1024;

/** Past this, a frame is not even read: the socket closes with 1009. */
export const MAX_READ_BYTES = 1024 * 1024;

/** A frame that cannot be carried out, with what could be read of its names. */
interface Faulty extends FrameNames {
  type: 'faulty';
  refusal: Refusal;
}

export type Arrival = ClientFrame | Faulty;

export const namesOf = (frame: unknown) => frameNames.safeParse(frame).data;

function parse(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return undefined;
  }
}

export function readFrame(bytes: Buffer): Arrival {
  const json = parse(bytes);
  try {
    if (bytes.length > MAX_FRAME_BYTES) {
      throw new Refusal('body_too_large');
    }
    if (json === undefined) {
      throw new Refusal('bad_request');
    }
    return validated(clientFrame, json);
  } catch (refusal) {
    return { type: 'faulty', refusal: refusal as Refusal, ...namesOf(json) };
  }
}
