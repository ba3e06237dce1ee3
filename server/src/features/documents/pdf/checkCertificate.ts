import { X509Certificate } from 'node:crypto';
import { P12Signer } from '@libpdf/core';

/** A key with its certificates, as PKCS#12. */
export interface Certificate {
  p12: Uint8Array;
  password: string;
}

/** A thread's task: fails unless the certificate opens and is still valid. */
export default async function checkCertificate({
  p12,
  password,
  at,
}: Certificate & { at: Date }) {
  const { certificate } = await P12Signer.create(p12, password);
  const { validTo } = new X509Certificate(certificate);
  if (new Date(validTo) < at) {
    throw new Error(`it expired on ${validTo}`);
  }
}
