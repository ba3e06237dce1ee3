import { useTranslation } from 'react-i18next';
import { Card, Row } from '../../../components';

export function DraftRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        icon="FilePenLine"
        tone="warning"
        title={t('logs.draft')}
        subtitle={t('logs.draftHint')}
        onPress={onPress}
      />
    </Card>
  );
}
