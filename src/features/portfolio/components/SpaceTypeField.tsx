import { spaceTypes } from '@meokjul/domain/portfolio';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components';
import { spaceIcons } from '../spaceIcons';

export function SpaceTypeField({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      name={name}
      label={t('portfolio.spaceType')}
      choices={spaceTypes.map(value => ({
        value,
        label: t(`portfolio.space.${value}`),
        icon: spaceIcons[value],
      }))}
    />
  );
}
