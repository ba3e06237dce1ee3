import { errorStatus, Refusal } from '@meokjul/domain/errors';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  boxLook,
  Button,
  FieldFrame,
  IconButton,
  IconTile,
  ProgressBar,
  Text,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useService } from '../../../infrastructure';
import { fileSize } from '../fileSize';
import type { FileUpload } from '../hooks/useFileUpload';

/** Sending the same bytes again would be refused again. */
const isFilesFault = (error: unknown) =>
  error instanceof Refusal && [413, 422].includes(errorStatus[error.code]);

function ChosenFile({
  chosen: { name, id, file, pct },
  error,
  onRemove,
}: {
  chosen: NonNullable<FileUpload['chosen']>;
  error?: string;
  onRemove(): void;
}) {
  const { t } = useTranslation();
  const progress =
    pct !== undefined &&
    (pct < 100
      ? `${t('files.uploading')} ${Math.floor(pct)}%`
      : t('files.checking'));
  const facts = [
    file?.sizeBytes && fileSize(file.sizeBytes),
    id ? t('files.uploaded') : progress,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className={`${boxLook(error)} gap-3 py-3 pl-3`}>
      <IconTile
        name={id ? 'FileCheck' : 'FileText'}
        tone={error ? 'danger' : id ? 'success' : 'info'}
      />
      <View className="flex-1 gap-1">
        <Text variant="label">{name}</Text>
        {facts ? (
          <Text variant="caption" color="subtle" tabular>
            {facts}
          </Text>
        ) : null}
        {pct !== undefined && (
          <ProgressBar pct={pct} label={t('files.uploading')} />
        )}
      </View>
      <IconButton
        icon="X"
        color="subtle"
        label={t('files.remove')}
        onPress={onRemove}
      />
    </View>
  );
}

interface Props extends Omit<ComponentProps<typeof FieldFrame>, 'children'> {
  upload: FileUpload;
}

/** Picks a form's one file, and shows it with its progress, retry and remove. */
export function FileField({ upload, ...frame }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const picker = useService('documentPicker');
  const [unreadable, setUnreadable] = useState(false);
  const { chosen, retry } = upload;

  async function pick() {
    const result = await picker.pick(upload.types);
    setUnreadable(result.outcome === 'failed');
    if (result.outcome === 'picked') {
      upload.choose(result.file);
    }
  }

  const failure = chosen?.error ? format.failure(chosen.error) : undefined;
  const error = unreadable ? t('files.unreadable') : (failure ?? frame.error);
  return (
    <FieldFrame {...frame} error={error}>
      {chosen && (
        <ChosenFile chosen={chosen} error={error} onRemove={upload.remove} />
      )}
      {!chosen || isFilesFault(chosen.error) ? (
        <Button
          compact
          variant="tinted"
          icon="FolderOpen"
          label={t(chosen ? 'files.chooseAnother' : 'files.choose')}
          onPress={pick}
        />
      ) : failure && retry ? (
        <Button
          compact
          variant="tinted"
          icon="RotateCw"
          label={t('files.retryUpload')}
          onPress={retry}
        />
      ) : null}
    </FieldFrame>
  );
}
