import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useService } from '../../../infrastructure';

/** Leads to where a refused permission can be given. */
export function SettingsButton() {
  const { t } = useTranslation();
  const device = useService('device');
  return (
    <Button
      compact
      variant="outline"
      icon="Settings"
      label={t('media.openSettings')}
      onPress={device.openSettings}
    />
  );
}
