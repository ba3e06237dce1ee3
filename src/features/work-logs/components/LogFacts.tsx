import type { WorkLog } from '@meokjul/domain/workLogs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '../../../components';
import { useWeathers } from '../hooks/useWeathers';

export function LogFacts({
  log,
}: {
  log: Pick<WorkLog, 'weather' | 'workerCount' | 'editedAt'>;
}) {
  const { t } = useTranslation();
  const weather = useWeathers(log.weather).find(
    ({ value }) => value === log.weather,
  );
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {weather && <Meta icon={weather.icon} text={weather.label} />}
      <Meta
        icon="HardHat"
        text={t('logs.workers', { count: log.workerCount })}
      />
      {log.editedAt && <Meta icon="Pencil" text={t('logs.edited')} />}
    </View>
  );
}
