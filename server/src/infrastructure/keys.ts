import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Derives a separate key for each purpose from APP_SECRET. */
export function deriveKeys(secret: string) {
  const keyFor = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secret, 'meokjul', purpose, 32));
  return {
    keyFor,
    hash: (purpose: string, value: string) =>
      createHmac('sha256', keyFor(purpose)).update(value).digest('hex'),
    /** AES-256-GCM, laid out as IV, ciphertext, tag. */
    encrypt(purpose: string, plain: Uint8Array) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyFor(purpose), iv);
      return Buffer.concat([
        iv,
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    decrypt(purpose: string, sealed: Buffer) {
      const decipher = createDecipheriv(
        'aes-256-gcm',
        keyFor(purpose),
        sealed.subarray(0, IV_BYTES),
      );
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
  };
}
export type Keys = ReturnType<typeof deriveKeys>;
