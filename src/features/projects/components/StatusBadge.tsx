import type { Project } from '@meokjul/domain/projects';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { toneOf } from '../../../theme';

export function StatusBadge({ status }: Pick<Project, 'status'>) {
  const { t } = useTranslation();
  return <Badge tone={toneOf[status]} label={t(`projects.status.${status}`)} />;
}
