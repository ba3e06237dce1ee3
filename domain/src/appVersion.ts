import { compare } from 'compare-versions';
import { z } from 'zod';
import { fieldIssue, text } from './fields';
import { route } from './route';

/** The numbers that a version starts with: 1.2.0 of `1.2.0-beta`, and none of `unknown`. */
const numbersOf = (version: string) =>
  /^\d{1,9}(\.\d{1,9}){0,3}/.exec(version)?.[0];

/** Parts compare as numbers, missing ones as 0. An unreadable version is neither older nor newer. */
export function isOlder(version: string, than: string) {
  const [one, other] = [version, than].map(numbersOf);
  return Boolean(one && other && compare(one, other, '<'));
}

const version = z
  .string()
  .overwrite(typed => typed.normalize('NFKC').trim().replace(/^v/i, ''))
  .min(1)
  .refine(value => value === numbersOf(value), fieldIssue('version_invalid'));

const storeUrl = text(500).regex(
  /^(https|itms-apps|market):\/\/[^\s/]\S*$/,
  fieldIssue('store_url_invalid'),
);

export const versionPolicy = z.object({
  minVersion: version,
  recommendedVersion: version,
  /** A name for the pair of addresses in `storeUrls`. */
  storeUrlKey: text(64),
  storeUrls: z.object({ ios: storeUrl, android: storeUrl }),
});
export type VersionPolicy = z.output<typeof versionPolicy>;

export const updateNeed = (
  installed: string,
  policy: Pick<VersionPolicy, 'minVersion' | 'recommendedVersion'>,
) =>
  isOlder(installed, policy.minVersion)
    ? 'required'
    : isOlder(installed, policy.recommendedVersion)
      ? 'recommended'
      : 'none';

export const versionRoutes = {
  read: route({
    method: 'GET',
    path: '/app-version-policy',
    access: 'public',
    summary: 'The least and the recommended app version, and the stores',
    reply: versionPolicy,
  }),
  save: route({
    method: 'PUT',
    path: '/app-version-policy',
    access: 'admin',
    summary: 'Set the version policy. Store fields that are left out stay',
    body: versionPolicy
      .partial({ storeUrlKey: true, storeUrls: true })
      .refine(
        policy => !isOlder(policy.recommendedVersion, policy.minVersion),
        { path: ['minVersion'], error: fieldIssue('above_recommended') },
      ),
    reply: versionPolicy,
  }),
};
