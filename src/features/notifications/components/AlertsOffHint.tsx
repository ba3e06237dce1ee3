import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { useService } from '../../../infrastructure';

export function AlertsOffHint({ onReturn }: { onReturn(): void }) {
  const { t } = useTranslation();
  const device = useService('device');
  return (
    <Notice
      tone="neutral"
      icon="BellOff"
      message={t('notifications.alertsOff')}
    >
      <Button
        compact
        variant="outline"
        label={t('notifications.turnOn')}
        onPress={() => device.openSettings().then(() => onReturn())}
      />
    </Notice>
  );
}
