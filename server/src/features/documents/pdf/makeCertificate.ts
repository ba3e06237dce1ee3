import { randomBytes } from 'node:crypto';
import { DAY, later } from '@meokjul/domain/seoul';
import forge from 'node-forge';

// With no timestamp authority, a seal verifies only while its certificate lasts.
const LIFETIME = 30 * 365 * DAY;

/** A thread's task: a self-signed certificate in the firm's name, as PKCS#12. */
export default function makeCertificate({
  name,
  password,
  at,
}: {
  name: string;
  password: string;
  at: Date;
}): Uint8Array {
  const { publicKey, privateKey } = forge.pki.rsa.generateKeyPair(3072);
  const subject = ['organizationName', 'commonName'].map(field => ({
    name: field,
    value: name,
    valueTagClass: forge.asn1.Type.UTF8 as number,
  }));
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = publicKey;
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity = {
    notBefore: later(at, -DAY),
    notAfter: later(at, LIFETIME),
  };
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([
    { name: 'basicConstraints', cA: false },
    {
      name: 'keyUsage',
      critical: true,
      digitalSignature: true,
      nonRepudiation: true,
    },
    { name: 'subjectKeyIdentifier' },
  ]);
  certificate.sign(privateKey, forge.md.sha256.create());
  const p12 = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, password, {
    algorithm: 'aes256',
  });
  return Buffer.from(forge.asn1.toDer(p12).getBytes(), 'binary');
}
