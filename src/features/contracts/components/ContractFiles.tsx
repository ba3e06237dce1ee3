import {
  contractFileName,
  SEALED_CONTRACT_NAME,
} from '@meokjul/domain/contracts';
import { PDF_MIME } from '@meokjul/domain/media';
import { useTranslation } from 'react-i18next';
import { Dialog, Notice, Row, RowGroup, useOpen } from '../../../components';
import { useUser } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { DownloadButton } from '../../media';
import type { OfContract } from '../hooks/useContract';
import { Trail } from './Trail';

const pdf = (fileId: string, fileName: string) => ({
  fileId,
  fileName,
  mime: PDF_MIME,
});

/** Downloads the sealed PDF, or waits the few seconds until there is one. */
export function SealedCopyButton({ contract: { signedFileId } }: OfContract) {
  const { t } = useTranslation();
  return signedFileId ? (
    <DownloadButton
      file={pdf(signedFileId, SEALED_CONTRACT_NAME)}
      label={t('contracts.downloadSealed')}
    />
  ) : (
    <Notice tone="info" icon="Hourglass" message={t('contracts.sealing')} />
  );
}

/** The ways from a contract to its PDFs and its records. */
export function ContractFiles({ contract }: OfContract) {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const { role } = useUser();
  const trail = useOpen();
  const { id, projectId, documentFileId, signedFileId, attachmentName } =
    contract;
  const view = (fileId: string, fileName: string) =>
    navigate('FileViewer', {
      ...pdf(fileId, fileName),
      title: t('contracts.name'),
    });
  return (
    <>
      <RowGroup>
        {signedFileId && (
          <Row
            icon="ShieldCheck"
            tone="success"
            title={t('contracts.openSealed')}
            subtitle={t('contracts.sealedHint')}
            onPress={() => view(signedFileId, SEALED_CONTRACT_NAME)}
          />
        )}
        {documentFileId && (
          <Row
            icon="FileText"
            title={t('contracts.openPdf')}
            subtitle={
              attachmentName && t('contracts.pdfWith', { name: attachmentName })
            }
            onPress={() => view(documentFileId, contractFileName(contract))}
          />
        )}
        {role === 'admin' && (
          <Row
            icon="IdCard"
            tone="neutral"
            title={t('idCheck.review.title')}
            subtitle={t('idCheck.review.open')}
            onPress={() => navigate('IdReview', { projectId, contractId: id })}
          />
        )}
        <Row
          icon="History"
          tone="neutral"
          title={t('contracts.trail.title')}
          onPress={trail.open}
        />
      </RowGroup>
      <Dialog sheet {...trail.props} title={t('contracts.trail.title')}>
        <Trail contract={contract} />
      </Dialog>
    </>
  );
}
