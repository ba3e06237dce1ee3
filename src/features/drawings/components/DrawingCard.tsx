import type { Drawing, Revisions } from '@meokjul/domain/drawings';
import { extensionOf } from '@meokjul/domain/fileNames';
import { seoulDay } from '@meokjul/domain/seoul';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Card, Icon, IconButton, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { DownloadStatus, fileSize, MediaImage, useDownload } from '../../media';

interface MenuProps {
  /** Set for staff. */
  onMenu?(drawing: Drawing): void;
}

function Revision({
  drawing,
  latest,
  onMenu,
}: MenuProps & { drawing: Drawing; latest?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const { id, title, revision, fileName, mime } = drawing;
  const file = { fileId: id, fileName, mime };
  const download = useDownload(file);
  const name = t('drawings.named', { title, revision });
  // A rendering is there to be looked at, so its newest picture takes the card's width.
  const wide = latest && drawing.kind === 'rendering';
  const open = () => screens.navigate('FileViewer', { ...file, title: name });
  return (
    <View className={latest ? '' : 'border-t border-border'}>
      {wide && (
        <Pressable
          role="button"
          aria-label={t('drawings.enlarge', { name })}
          onPress={open}
          className="h-48 bg-muted active:opacity-80"
        >
          <MediaImage id={id} size="preview" />
        </Pressable>
      )}
      <View className="flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={open}
          className="flex-1 flex-row flex-wrap items-center gap-3 py-3 pl-3 active:opacity-70"
        >
          {!wide && (
            <View className="h-18 w-24 overflow-hidden rounded-lg border border-border bg-paper">
              <MediaImage id={id} />
            </View>
          )}
          <View className="shrink grow basis-[7rem] gap-1 pl-1">
            <Text variant="strong">{title}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Badge
                tone={latest ? 'info' : 'neutral'}
                label={t('drawings.revision', { revision })}
              />
              <Text variant="note" color="subtle">
                {format.recentDay(seoulDay(drawing.createdAt))}
              </Text>
            </View>
            <Text variant="caption" color="subtle">
              {extensionOf(mime).toUpperCase()} · {fileSize(drawing.sizeBytes)}
            </Text>
          </View>
        </Pressable>
        <View>
          <IconButton
            icon="Download"
            color="primary"
            label={t('drawings.download', { name })}
            disabled={download.busy}
            onPress={download.start}
          />
          {onMenu && (
            <IconButton
              icon="EllipsisVertical"
              color="subtle"
              label={t('drawings.manage', { name })}
              onPress={() => onMenu(drawing)}
            />
          )}
        </View>
      </View>
      {download.busy || download.problem ? (
        <View className="px-4 pb-3">
          <DownloadStatus download={download} />
        </View>
      ) : null}
    </View>
  );
}

/** A drawing's newest revision, with the earlier ones folded under it. */
export function DrawingCard({
  latest,
  earlier,
  onMenu,
}: Revisions & MenuProps) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  return (
    <Card className="mx-6 mb-3">
      <Revision key={latest.id} latest drawing={latest} onMenu={onMenu} />
      {earlier.length > 0 && (
        <Pressable
          role="button"
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          className="min-h-12 flex-row items-center gap-2 border-t border-border px-4 py-2 active:bg-muted"
        >
          <Icon name="History" size={16} />
          <Text variant="label" color="subtle" className="flex-1">
            {t('drawings.earlier', { count: earlier.length })}
          </Text>
          <Icon name={unfolded ? 'ChevronUp' : 'ChevronDown'} />
        </Pressable>
      )}
      {unfolded &&
        earlier.map(drawing => (
          <Revision key={drawing.id} drawing={drawing} onMenu={onMenu} />
        ))}
    </Card>
  );
}
