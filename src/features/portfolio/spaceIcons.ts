import type { SpaceType } from '@meokjul/domain/portfolio';
import type { IconName } from '../../components';

export const spaceIcons: Record<SpaceType, IconName> = {
  apartment: 'Building2',
  house: 'House',
  office: 'Briefcase',
  shop: 'Store',
  other: 'Layers',
};
