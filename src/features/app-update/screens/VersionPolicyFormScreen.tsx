import {
  isOlder,
  versionRoutes,
  type VersionPolicy,
} from '@meokjul/domain/appVersion';
import { fieldIssue } from '@meokjul/domain/fields';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  LoadedScreen,
  Notice,
  TextField,
  useSubmitForm,
} from '../../../components';
import { cacheKeys, useRouteQuery, useService } from '../../../infrastructure';

const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

function PolicyForm({ policy }: { policy: VersionPolicy }) {
  const { t } = useTranslation();
  const api = useService('api');
  const version = useService('device').appVersion();
  const form = useSubmitForm({
    schema: versionRoutes.save.body.refine(
      ({ minVersion }) => !isOlder(version, minVersion),
      { path: ['minVersion'], error: fieldIssue('above_installed') },
    ),
    initial: policy,
    send: body => api(versionRoutes.save, { body }),
  });
  return (
    <FormScreen
      form={form}
      title={t('appUpdate.policy')}
      submitLabel={t('common.save')}
      doneMessage={t('common.saved')}
    >
      <Notice tone="info" message={t('appUpdate.policyNote', { version })} />
      <TextField
        {...asTyped}
        name="minVersion"
        label={t('appUpdate.minVersion')}
        hint={t('appUpdate.minHint')}
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        {...asTyped}
        name="recommendedVersion"
        label={t('appUpdate.recommendedVersion')}
        hint={t('appUpdate.recommendedHint')}
        keyboardType="numbers-and-punctuation"
      />
      {(['ios', 'android'] as const).map(store => (
        <TextField
          key={store}
          {...asTyped}
          name={`storeUrls.${store}`}
          label={t(`appUpdate.storeUrl.${store}`)}
          inputMode="url"
        />
      ))}
    </FormScreen>
  );
}

export function VersionPolicyFormScreen() {
  const { t } = useTranslation();
  // Never from the cache: the admin command may have changed it.
  const query = useRouteQuery(
    cacheKeys.versionPolicy,
    versionRoutes.read,
    {},
    { gcTime: 0 },
  );
  return (
    <LoadedScreen title={t('appUpdate.policy')} query={query}>
      {policy => <PolicyForm policy={policy} />}
    </LoadedScreen>
  );
}
