import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components';

const weathers = [
  ['clear', 'Sun'],
  ['cloudy', 'Cloud'],
  ['rain', 'CloudRain'],
  ['snow', 'Snowflake'],
  ['wind', 'Wind'],
] as const;

/** The app stores a word of its own, which each reader sees in their language. Other text is shown as written. */
export function useWeathers(
  written?: string | null,
): { value: string; label: string; icon: IconName }[] {
  const { t } = useTranslation();
  const known = weathers.map(([value, icon]) => ({
    value,
    icon,
    label: t(`logs.weathers.${value}`),
  }));
  return written && !known.some(({ value }) => value === written)
    ? [...known, { value: written, label: written, icon: 'Cloud' }]
    : known;
}
