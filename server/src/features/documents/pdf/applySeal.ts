import { P12Signer, PDF } from '@libpdf/core';
import type { Paper } from '../paper';
import type { Certificate } from './checkCertificate';
import { insertPages } from './insertPages';
import { typeset } from './typeset';

interface Sealing {
  original: Uint8Array;
  evidence: Paper;
  certificate: Certificate;
  at: Date;
}

/** A thread's task: appends the evidence, then signs the whole once, as PAdES B-B. */
export default async function applySeal({
  original,
  evidence,
  certificate,
  at,
}: Sealing) {
  const unsealed = await PDF.load(original);
  await insertPages(
    unsealed,
    await typeset(evidence, at),
    unsealed.getPageCount(),
  );
  // Loaded afresh, so that the signature is the file's only later revision.
  const whole = await PDF.load(await unsealed.save());
  const { bytes } = await whole.sign({
    signer: await P12Signer.create(certificate.p12, certificate.password),
    level: 'B-B',
    // Named, or an attachment's empty signature box would be taken for it.
    fieldName: `Seal${at.getTime()}`,
    signingTime: at,
  });
  return bytes;
}
