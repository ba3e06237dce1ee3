import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../../components';

export function DiskFailure({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="Smartphone"
        title={t('common.failedTitle')}
        hint={t('offline.diskFailed')}
      >
        <Button
          variant="outline"
          icon="RotateCw"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </Screen>
  );
}
