import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { Context } from '../../infrastructure/context';
import { sole } from '../../infrastructure/database/queries';
import { blameSetting } from '../../infrastructure/settings';
import { requireFirm } from './paper';
import type checkCertificate from './pdf/checkCertificate';
import type makeCertificate from './pdf/makeCertificate';
import { sealCertificates } from './tables';

const KEY_PURPOSE = 'seal certificate';

/** The certificate that the settings name, if any. Fails, naming them, if it cannot be used. */
export async function boughtCertificate({ settings, threads, clock }: Context) {
  const { SEAL_P12_FILE: path, SEAL_P12_PASSWORD: password } = settings;
  if (!path) {
    return undefined;
  }
  const p12 = await readFile(path).catch(blameSetting('SEAL_P12_FILE'));
  await threads
    .run<typeof checkCertificate>(
      new URL('./pdf/checkCertificate.ts', import.meta.url),
      { p12, password, at: clock.now() },
    )
    .catch(blameSetting('SEAL_P12_FILE or SEAL_P12_PASSWORD'));
  return { p12, password };
}

async function ownCertificate({ db, keys, threads, clock }: Context) {
  const { name } = await requireFirm(db);
  const holder = keys.hash('seal holder', name);
  const password = keys.hash('seal password', name);

  async function make() {
    const at = clock.now();
    const p12 = await threads.run<typeof makeCertificate>(
      new URL('./pdf/makeCertificate.ts', import.meta.url),
      { name, password, at },
    );
    const encrypted = keys.encrypt(KEY_PURPOSE, p12).toString('base64');
    // Of two made at once, both seals use the one that was stored first.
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

  const [kept] = await db
    .select()
    .from(sealCertificates)
    .where(eq(sealCertificates.holder, holder));
  const { encrypted } = kept ?? (await make());
  return {
    p12: keys.decrypt(KEY_PURPOSE, Buffer.from(encrypted, 'base64')),
    password,
  };
}

/** The bought certificate, or else the firm's own, which is made on first use. */
export const sealCertificate = async (context: Context) =>
  (await boughtCertificate(context)) ?? ownCertificate(context);
