import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice } from '../../../components';
import { useService, type LocalFile } from '../../../infrastructure';
import type {
  PhotoSource,
  PickOutcome,
} from '../../../infrastructure/pickers/photoPicker';
import { SettingsButton } from './SettingsButton';

const sources = [
  { source: 'camera', icon: 'Camera', mainVariant: 'primary' },
  { source: 'gallery', icon: 'Images', mainVariant: 'outline' },
] as const;

/** Camera and gallery, with the explanation when either is refused. `limit` is how many more may be picked. */
export function PhotoButtons({
  limit,
  isMainAction,
  onPick,
}: {
  limit: number;
  /** Makes the camera the screen's primary button. */
  isMainAction?: boolean;
  onPick(files: LocalFile[]): void;
}) {
  const { t } = useTranslation();
  const picker = useService('photoPicker');
  const [last, setLast] = useState<{
    source: PhotoSource;
    outcome: PickOutcome['outcome'];
  }>();

  async function pick(source: PhotoSource) {
    const result = await picker.pick(source, limit);
    setLast({ source, outcome: result.outcome });
    if (result.outcome === 'picked') {
      onPick(result.files);
    }
  }

  return (
    <View className="gap-2">
      <View
        className={`flex-wrap gap-2 ${isMainAction ? 'flex-row-reverse' : 'flex-row'}`}
      >
        {sources.map(({ source, icon, mainVariant }) => (
          <Button
            key={source}
            compact={!isMainAction}
            variant={isMainAction ? mainVariant : 'tinted'}
            icon={icon}
            label={t(`media.${source}`)}
            disabled={limit < 1}
            onPress={() => pick(source)}
            className="grow"
          />
        ))}
      </View>
      {last?.outcome === 'denied' && (
        <Notice tone="warning" message={t(`media.denied.${last.source}`)}>
          <SettingsButton />
        </Notice>
      )}
      {last?.outcome === 'failed' && (
        <Notice tone="danger" message={t(`media.unavailable.${last.source}`)} />
      )}
    </View>
  );
}
