import { parseArgs } from 'node:util';
import { versionRoutes, type VersionPolicy } from '@meokjul/domain/appVersion';
import { fieldErrorsOf } from '@meokjul/domain/fields';
import type { Command } from '../../infrastructure/command';
import { readPolicy, savePolicy } from './policy';

const demands: Record<string, string> = {
  minVersion: 'MINIMUM must be a version such as 1.2.0.',
  recommendedVersion: 'RECOMMENDED must be a version such as 1.2.0.',
  storeUrlKey: '--key must be a name of at most 64 characters.',
  'storeUrls.ios': '--ios must be an https:// or itms-apps:// address.',
  'storeUrls.android': '--android must be an https:// or market:// address.',
};

function changed(policy: VersionPolicy, args: string[]) {
  const {
    positionals: [
      minVersion = policy.minVersion,
      recommendedVersion = policy.recommendedVersion,
      surplus,
    ],
    values: { key, ...storeUrls },
  } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      key: { type: 'string', default: policy.storeUrlKey },
      ios: { type: 'string', default: policy.storeUrls.ios },
      android: { type: 'string', default: policy.storeUrls.android },
    },
  });
  if (surplus) {
    throw new Error(`Unexpected argument "${surplus}". See --help.`);
  }
  const { data, error } = versionRoutes.save.body.safeParse({
    minVersion,
    recommendedVersion,
    storeUrlKey: key,
    storeUrls,
  });
  if (error) {
    const faults = Object.entries(fieldErrorsOf(error)).map(([field, code]) =>
      code === 'above_recommended'
        ? `MINIMUM (${minVersion}) cannot be above RECOMMENDED (${recommendedVersion}).`
        : demands[field],
    );
    throw new Error(faults.join('\n'));
  }
  return data;
}

export const versionPolicyCommand: Command = {
  name: 'version-policy',
  usage: '[MINIMUM [RECOMMENDED]] [--ios URL] [--android URL] [--key NAME]',
  summary:
    'Show the app version policy, or change what is given. "version-policy 0 0" lets every version in.',
  async run({ db }, args) {
    const before = await readPolicy(db);
    const policy =
      args.length > 0 ? await savePolicy(db, changed(before, args)) : before;
    return [
      `Minimum      ${policy.minVersion}`,
      `Recommended  ${policy.recommendedVersion}`,
      `Store key    ${policy.storeUrlKey}`,
      `iOS          ${policy.storeUrls.ios}`,
      `Android      ${policy.storeUrls.android}`,
    ].join('\n');
  },
};
