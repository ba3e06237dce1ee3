import type { Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { ContactButton, Row } from '../../../components';

export function ManagerRow({ manager }: Pick<Project, 'manager'>) {
  const { t } = useTranslation();
  if (!manager) {
    return (
      <Row icon="HardHat" tone="neutral" title={t('projects.managerPending')} />
    );
  }
  const { displayName: name, title, phone } = manager;
  return (
    <Row icon="HardHat" title={name} subtitle={title}>
      {phone ? (
        <ContactButton address={phone} label={t('projects.call', { name })} />
      ) : null}
    </Row>
  );
}
