import { readCard } from './card/readCard';
import {
  unjudged,
  type IdSubmission,
  type Judged,
  type Unjudged,
} from './idVerifier';
import type { Quad } from './pixels/geometry';
import { decodePhoto } from './pixels/raster';
import { openTextReader } from './reader';
import { signalsByName, type SignalName } from './signals';
import { fingerprintOf } from './signals/reuse';
import { verdictOn } from './verdict';

const reader = await openTextReader();

/** One whole check, on the verifier's thread. `corners` says where in the photo the kept copy is from. */
export default async function screenPhoto({
  image,
  signals,
  ...claims
}: IdSubmission & { signals: SignalName[] }): Promise<
  Unjudged | (Judged & { corners: Quad })
> {
  const photo = await decodePhoto(image);
  const card = await readCard(reader, photo);
  if (typeof card === 'string') {
    return unjudged(card);
  }
  const fingerprint = fingerprintOf(photo, card.corners);
  const findings = signals.flatMap(name =>
    signalsByName[name]({ ...card, ...claims, fingerprint }),
  );
  return {
    ...(await verdictOn(card, findings)),
    fingerprint,
    corners: card.corners,
  };
}
