import { sealedQuoteName, type ExtraQuote } from '@meokjul/domain/extraQuotes';
import { PDF_MIME } from '@meokjul/domain/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Row, RowGroup, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { toneOf } from '../../../theme';
import { DownloadButton } from '../../media';
import { KeptSignature } from '../../signature';

const icons = {
  approved: 'BadgeCheck',
  rejected: 'CircleX',
  withdrawn: 'Undo2',
} as const;

function SealedCopy({
  quote: { signedFileId: fileId, number },
}: {
  quote: ExtraQuote;
}) {
  const { t } = useTranslation();
  const screens = useScreens();
  if (!fileId) {
    return (
      <Notice tone="neutral" icon="Hourglass" message={t('quotes.sealing')} />
    );
  }
  const file = {
    fileId,
    fileName: sealedQuoteName({ number }),
    mime: PDF_MIME,
  };
  return (
    <>
      <Button
        variant="tinted"
        icon="FileCheck"
        label={t('quotes.viewSealed')}
        onPress={() =>
          screens.navigate('FileViewer', {
            ...file,
            title: t('quotes.numbered', { number }),
          })
        }
      />
      <DownloadButton variant="outline" file={file} />
    </>
  );
}

/** Who closed the quote and when, with their signature or their reason. */
export function Outcome({ quote }: { quote: ExtraQuote }) {
  const { status, deciderName, decidedAt, decisionReason, signatureFileId } =
    quote;
  const { t } = useTranslation();
  const format = useFormat();
  if (status === 'sent') {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon={icons[status]}
        tone={toneOf[status]}
        title={t(`quotes.decidedBy.${status}`, { name: deciderName })}
        subtitle={decidedAt && format.moment(decidedAt)}
      />
      {decisionReason ? (
        <Text selectable className="p-4">
          {decisionReason}
        </Text>
      ) : null}
      {signatureFileId ? (
        <View className="gap-2 p-4">
          <KeptSignature fileId={signatureFileId} />
          <SealedCopy quote={quote} />
        </View>
      ) : null}
    </RowGroup>
  );
}
