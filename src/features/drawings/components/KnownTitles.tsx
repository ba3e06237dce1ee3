import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, FieldFrame } from '../../../components';

interface Props {
  titles: string[];
  chosen: string;
  onChoose(title: string): void;
}

/** The project's drawings as chips, so that a new revision needs no exact retyping of its title. */
export function KnownTitles({ titles, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    titles.length > 0 && (
      <FieldFrame label={t('drawings.revises')}>
        <ChipGroup label={t('drawings.revises')}>
          {titles.map(title => (
            <Chip
              key={title}
              label={title}
              selected={title === chosen}
              onPress={() => onChoose(title === chosen ? '' : title)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    )
  );
}
