import { PDF_MIME } from '@meokjul/domain/media';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionBar,
  EmptyState,
  Loaded,
  ProgressBar,
  PushedScreen,
  Text,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { DownloadButton } from '../components/DownloadButton';
import { MediaImage } from '../components/MediaImage';
import { ImagePreview, PdfPreview } from '../components/previews';
import { useViewedCopy } from '../hooks/useViewedCopy';

function Opening({ fileId, pct }: { fileId: string; pct: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center gap-3 px-12">
      <View className="h-48">
        <MediaImage id={fileId} fit="contain" />
      </View>
      <ProgressBar pct={pct} label={t('common.loading')} />
      <Text variant="note" color="subtle" tabular className="text-center">
        {t('common.loading')} {pct}%
      </Text>
    </View>
  );
}

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>) {
  const { title, ...file } = route.params;
  const { t } = useTranslation();
  const { copy, pct } = useViewedCopy(file);
  const [undrawable, giveUp] = useReducer(() => true, false);
  const Preview = file.mime === PDF_MIME ? PdfPreview : ImagePreview;
  return (
    <PushedScreen title={title}>
      <Loaded
        query={copy}
        skeleton={<Opening fileId={file.fileId} pct={pct} />}
      >
        {uri => (
          <>
            {undrawable ? (
              <EmptyState
                icon="ImageOff"
                title={t('files.noPreview')}
                hint={t('files.noPreviewHint')}
              />
            ) : (
              <Preview uri={uri} title={title} onError={giveUp} />
            )}
            <ActionBar>
              <DownloadButton file={file} />
            </ActionBar>
          </>
        )}
      </Loaded>
    </PushedScreen>
  );
}
