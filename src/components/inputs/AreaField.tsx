import { readArea } from '@meokjul/domain/area';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { TextField } from './TextField';

/** An area typed in ㎡ or 평, echoed in both. Its schema is `typedArea`. */
export function AreaField({ name }: { name: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TextField
      name={name}
      label={t('projects.area')}
      hint={t('projects.areaHint')}
      placeholder={t('projects.areaExample')}
      echo={typed => {
        const m2 = readArea(typed);
        return m2 ? format.area(m2) : undefined;
      }}
    />
  );
}
