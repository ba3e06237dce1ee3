import { unjudged, type IdSubmission } from '../idVerifier';

/** Takes the place of a check, and crashes or never ends if the signer's name says so. */
export default function unreliableScreen({ signerName }: IdSubmission) {
  if (signerName === 'crash') {
    process.exit(1);
  }
  if (signerName === 'hang') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return unjudged('no_card');
}
