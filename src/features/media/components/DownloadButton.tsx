import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  IconButton,
  Notice,
  ProgressBar,
  Text,
  type ButtonProps,
} from '../../../components';
import type { ServerFile } from '../downloader';
import { useDownload, type Download } from '../hooks/useDownload';
import { SettingsButton } from './SettingsButton';

/** A download's progress, or why it failed and a retry. Nothing while it rests. */
export function DownloadStatus({ download }: { download: Download }) {
  const { t } = useTranslation();
  if (download.busy) {
    return (
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1.5">
          <Text variant="label" tabular>
            {t('files.downloading')} {download.pct}%
          </Text>
          <ProgressBar pct={download.pct} label={t('files.downloading')} />
        </View>
        <IconButton
          icon="X"
          label={t('files.cancel')}
          onPress={download.cancel}
          className="-mr-3"
        />
      </View>
    );
  }
  return download.problem ? (
    <Notice tone="danger" message={download.problem}>
      {download.denied && <SettingsButton />}
      <Button
        compact
        variant="outline"
        icon="RotateCw"
        label={t('files.retryDownload')}
        onPress={download.start}
      />
    </Notice>
  ) : null;
}

interface Props extends Partial<Omit<ButtonProps, 'onPress' | 'busy'>> {
  file: ServerFile;
}

/** Saves a file and offers the share sheet. Its progress or its failure takes the button's place. */
export function DownloadButton({ file, label, ...button }: Props) {
  const { t } = useTranslation();
  const download = useDownload(file);
  return download.busy || download.problem ? (
    <DownloadStatus download={download} />
  ) : (
    <Button
      icon="Download"
      {...button}
      label={label ?? t('files.download')}
      onPress={download.start}
    />
  );
}
