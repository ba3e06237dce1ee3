import { showAddress } from '@meokjul/domain/addresses';
import type { Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, showToast } from '../../../components';
import { useService } from '../../../infrastructure';

export function ManagerRow({ manager }: Pick<Project, 'manager'>) {
  const { t } = useTranslation();
  const device = useService('device');
  if (!manager) {
    return (
      <Row icon="HardHat" tone="neutral" title={t('projects.managerPending')} />
    );
  }
  const { displayName: name, title, phone } = manager;
  // A device that cannot make calls shows the number instead.
  const call = (number: string) =>
    device
      .openUrl(`tel:${number.replace(/[^+\d]/g, '')}`)
      .catch(() => showToast(showAddress(number)));
  return (
    <Row icon="HardHat" title={name} subtitle={title}>
      {phone ? (
        <IconButton
          icon="Phone"
          color="on-accent"
          className="bg-accent"
          label={t('projects.call', { name })}
          onPress={() => call(phone)}
        />
      ) : null}
    </Row>
  );
}
