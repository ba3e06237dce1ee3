import type { VersionPolicy, versionRoutes } from '@meokjul/domain/appVersion';
import type { Body } from '@meokjul/domain/route';
import { getTableColumns } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database/connect';
import { appVersionPolicy } from './tables';

const { sole, ...policyColumns } = getTableColumns(appVersionPolicy);

const unset: VersionPolicy = {
  minVersion: '0.0.0',
  recommendedVersion: '0.0.0',
  storeUrlKey: 'meokjul',
  storeUrls: {
    // An app's own App Store address holds a number that Apple gives it on registration.
    ios: 'https://apps.apple.com/kr/search?term=Meokjul',
    android: 'https://play.google.com/store/apps/details?id=kr.meokjul.app',
  },
};

export async function readPolicy(db: Database): Promise<VersionPolicy> {
  const [policy] = await db.select(policyColumns).from(appVersionPolicy);
  return policy ?? unset;
}

export async function savePolicy(
  db: Database,
  policy: Body<typeof versionRoutes.save>,
) {
  await db
    .insert(appVersionPolicy)
    .values({ ...unset, ...policy })
    .onConflictDoUpdate({ target: sole, set: policy });
  return readPolicy(db);
}
