import { PDF_MIME } from '@meokjul/domain/media';
import type { KeptDocument } from '@meokjul/domain/myAccount';
import { seoulDay } from '@meokjul/domain/seoul';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Row, RowGroup, Section } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { DownloadStatus, useDownload } from '../../media';

function KeptRow({
  kind,
  number,
  projectName,
  signedAt,
  ...file
}: KeptDocument) {
  const { t } = useTranslation();
  const format = useFormat();
  const download = useDownload({ ...file, mime: PDF_MIME });
  const title = t(`deletion.document.${kind}`, { number });
  return (
    <>
      <Row
        title={title}
        subtitle={`${projectName}\n${format.day(seoulDay(signedAt))}`}
      >
        <IconButton
          icon="Download"
          color="on-accent"
          className="bg-accent"
          label={`${t('files.download')}: ${title}, ${projectName}`}
          disabled={download.busy}
          onPress={download.start}
        />
      </Row>
      {download.busy || download.problem ? (
        <View className="px-4 pb-3">
          <DownloadStatus download={download} />
        </View>
      ) : null}
    </>
  );
}

export function KeptDocuments({ items }: { items: KeptDocument[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('deletion.documents')}>
      <RowGroup>
        {items.map(item => (
          <KeptRow key={item.fileId} {...item} />
        ))}
      </RowGroup>
    </Section>
  );
}
