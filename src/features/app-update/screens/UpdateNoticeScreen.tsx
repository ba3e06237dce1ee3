import type { VersionPolicy } from '@meokjul/domain/appVersion';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  Logo,
  Notice,
  RowGroup,
  Screen,
  Text,
} from '../../../components';
import { useService } from '../../../infrastructure';

function VersionLine({
  name,
  version,
}: {
  name: 'installed' | 'minVersion' | 'recommendedVersion';
  version: string;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 p-4"
    >
      <Text color="subtle" className="max-w-full">
        {t(`appUpdate.${name}`)}
      </Text>
      <Text
        tabular
        variant="strong"
        color={name === 'recommendedVersion' ? 'primary' : 'foreground'}
      >
        {version}
      </Text>
    </View>
  );
}

interface Props {
  policy: VersionPolicy;
  /** Without it there is no way past. */
  onDismiss?(): void;
}

export function UpdateNoticeScreen({ policy, onDismiss }: Props) {
  const { t } = useTranslation();
  const device = useService('device');
  const need = onDismiss ? 'recommended' : 'required';
  const store = useMutation({
    mutationFn: () => device.openUrl(policy.storeUrls[device.store]),
  });
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow gap-6 p-6">
        <View className="grow justify-center gap-8">
          <View aria-live="polite" className="items-center gap-2">
            <Logo size={80} />
            <Text role="heading" variant="title" className="mt-4 text-center">
              {t(`appUpdate.${need}.title`)}
            </Text>
            <Text color="subtle" className="text-center">
              {t(`appUpdate.${need}.body`)}
            </Text>
          </View>
          <RowGroup>
            <VersionLine name="installed" version={device.appVersion()} />
            {!onDismiss && (
              <VersionLine name="minVersion" version={policy.minVersion} />
            )}
            <VersionLine
              name="recommendedVersion"
              version={policy.recommendedVersion}
            />
          </RowGroup>
        </View>
        <View className="gap-2">
          {store.isError && (
            <Notice tone="danger" message={t('appUpdate.storeFailed')} />
          )}
          <Button
            icon="CircleArrowUp"
            label={t(`appUpdate.open.${device.store}`)}
            onPress={store.mutate}
          />
          {onDismiss && (
            <Button
              variant="plain"
              label={t('appUpdate.later')}
              onPress={onDismiss}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
