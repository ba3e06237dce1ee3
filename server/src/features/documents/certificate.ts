import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { defineJob } from '../../infrastructure/jobs';
import { blameSetting } from '../../infrastructure/settings';
import { requireFirm } from './paper';
import type checkCertificate from './pdf/checkCertificate';
import type makeCertificate from './pdf/makeCertificate';
import { sealCertificates } from './tables';

const KEY_PURPOSE = 'seal certificate';

/** The certificate that the settings name, if any. Fails, naming them, if it cannot be used. */
export async function loadConfiguredCertificate({
  settings,
  threads,
  clock,
}: Context) {
  const { SEAL_P12_FILE: path, SEAL_P12_PASSWORD: password } = settings;
  if (!path) {
    return undefined;
  }
  const p12 = await readFile(path).catch(blameSetting('SEAL_P12_FILE'));
  await threads
    .run<typeof checkCertificate>(
      new URL('./pdf/checkCertificate.ts', import.meta.url),
      { p12, password, at: clock.now() },
      { preload: ['@libpdf/core'] },
    )
    .catch(blameSetting('SEAL_P12_FILE or SEAL_P12_PASSWORD'));
  return { p12, password };
}

/** Generating a key takes about a second, so concurrent callers wait for one result. */
const serializeCreation = pLimit(1);

async function getOrCreateSelfSigned({ db, keys, threads, clock }: Context) {
  const { name } = await requireFirm(db);
  const holder = keys.hash('seal holder', name);
  const password = keys.hash('seal password', name);

  async function findRow() {
    const [row] = await db
      .select()
      .from(sealCertificates)
      .where(eq(sealCertificates.holder, holder));
    return row;
  }

  async function createRow() {
    const at = clock.now();
    const p12 = await threads.run<typeof makeCertificate>(
      new URL('./pdf/makeCertificate.ts', import.meta.url),
      { name, password, at },
    );
    const encrypted = keys.encrypt(KEY_PURPOSE, p12).toString('base64');
    // If two processes race, both use the certificate that was stored first.
    return sole(
      await db
        .insert(sealCertificates)
        .values({ holder, encrypted, createdAt: at.toISOString() })
        .onConflictDoUpdate({
          target: sealCertificates.holder,
          set: { holder },
        })
        .returning(),
    );
  }

  const { encrypted } =
    (await findRow()) ??
    (await serializeCreation(async () => (await findRow()) ?? createRow()));
  return {
    p12: keys.decrypt(KEY_PURPOSE, Buffer.from(encrypted, 'base64')),
    password,
  };
}

/** The certificate in SEAL_P12_FILE, or else the firm's self-signed one. */
export const getSealCertificate = async (context: Context) =>
  (await loadConfiguredCertificate(context)) ?? getOrCreateSelfSigned(context);

/** Enqueued when a document is issued, so that its seal does not wait for key generation. */
export const prepareCertificate = defineJob({
  name: 'prepare-seal-certificate',
  async run(context) {
    if (!context.settings.SEAL_P12_FILE) {
      await getOrCreateSelfSigned(context);
    }
  },
});
