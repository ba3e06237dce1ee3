import type { WorkLog } from '@meokjul/domain/workLogs';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Text } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useScreens } from '../../../routes';
import { PhotoGrid } from '../../media';
import { LogFacts } from './LogFacts';

/** One log on the timeline. Only the first of a day carries the date and the dot. */
export const LogEntry = memo(
  ({ log, opensDay }: { log: WorkLog; opensDay: boolean }) => {
    const format = useFormat();
    const screens = useScreens();
    const { month, date, weekday } = format.named(log.date);
    return (
      <View className="flex-row gap-2">
        <View
          aria-hidden
          className={`min-w-8 items-center pt-1 ${opensDay ? '' : 'opacity-0'}`}
        >
          <Text variant="caption" color="subtle">
            {month}
          </Text>
          <Text variant="heading" tabular>
            {date}
          </Text>
          <Text variant="caption" color="subtle">
            {weekday}
          </Text>
        </View>
        <View className="w-3 items-center">
          <View className="absolute -bottom-3 top-0 w-0.5 bg-border" />
          {opensDay && (
            <View className="mt-7 h-3 w-3 rounded-full border-2 border-background bg-primary" />
          )}
        </View>
        <Card className="flex-1">
          <Pressable
            role="button"
            aria-label={`${format.fullDay(log.date)}, ${log.summary}`}
            onPress={() =>
              screens.navigate('Log', {
                projectId: log.projectId,
                logId: log.id,
              })
            }
            className="gap-2 p-4 active:bg-muted"
          >
            <Text numberOfLines={3}>{log.summary}</Text>
            <LogFacts log={log} />
          </Pressable>
          {log.photoIds.length > 0 && (
            <View className="px-4 pb-4">
              <PhotoGrid
                photoIds={log.photoIds}
                most={log.photoIds.length < 6 ? 3 : 6}
              />
            </View>
          )}
        </Card>
      </View>
    );
  },
);
