import { daysOverdue } from '@meokjul/domain/stagePlan';
import type { Stage } from '@meokjul/domain/stages';
import { actualSpan, type Span, type TimeAxis } from '@meokjul/domain/timeAxis';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Badge, Icon, Text } from '../../../components';
import { toneOf } from '../../../theme';
import { useSpanWords } from '../hooks/useSpanWords';
import { stageColors } from '../stageColors';

interface TrackProps {
  stage: Stage;
  axis: TimeAxis;
  today: string;
}

/** The planned bar over the actual one. The same dates stand in words under it. */
function Track({ stage, axis, today }: TrackProps) {
  const actual = actualSpan(stage, today);
  const place = (span: Span) => {
    const { left, width } = axis.barOf(span);
    return { left: `${left}%`, width: `${width}%` } as const;
  };
  return (
    <View aria-hidden className="h-6 rounded-sm bg-background">
      {axis.rules.map(left => (
        <View
          key={left}
          className="absolute inset-y-0 w-px bg-border"
          style={{ left: `${left}%` }}
        />
      ))}
      {axis.todayAt !== null && (
        <View
          className="absolute -inset-y-0.5 w-px bg-foreground"
          style={{ left: `${axis.todayAt}%` }}
        />
      )}
      <View
        className="absolute top-1 h-1.5 min-w-1 rounded-full bg-outline"
        style={place([stage.plannedStart, stage.plannedEnd])}
      />
      {actual && (
        <View
          className={`absolute bottom-1 h-2 min-w-1 rounded-full bg-${stageColors[stage.status]}`}
          style={place(actual)}
        />
      )}
    </View>
  );
}

const Dot = ({ status }: Pick<Stage, 'status'>) => (
  <View
    className={`mt-3.5 h-5 w-5 items-center justify-center rounded-full bg-${toneOf[status]}-fill`}
  >
    {status === 'done' ? (
      <Icon name="Check" size={14} color="on-success" />
    ) : (
      <View className={`h-2.5 w-2.5 rounded-full bg-${stageColors[status]}`} />
    )}
  </View>
);

interface Props extends TrackProps {
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
}

export function StageRow({ isFirst, isLast, onPress, ...track }: Props) {
  const { t } = useTranslation();
  const inWords = useSpanWords();
  const { stage, today } = track;
  const overdue = daysOverdue(stage, today);
  const content = (
    <>
      <View className="items-center">
        {!isFirst && <View className="absolute top-0 h-4 w-0.5 bg-border" />}
        {!isLast && (
          <View className="absolute bottom-0 top-4 w-0.5 bg-border" />
        )}
        <Dot status={stage.status} />
      </View>
      <View className="flex-1 gap-1.5 py-3">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="shrink">
            {stage.name}
          </Text>
          <Badge
            tone={toneOf[stage.status]}
            label={t(`schedule.status.${stage.status}`)}
          />
          <View className="grow flex-row items-center justify-end gap-1">
            <Text
              variant="label"
              color={stage.pct % 100 ? stageColors[stage.status] : 'subtle'}
              tabular
            >
              {stage.pct}%
            </Text>
            {onPress && <Icon name="ChevronRight" size={16} />}
          </View>
        </View>
        <Track {...track} />
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="subtle">
            {t('schedule.planned')}{' '}
            {inWords(stage.plannedStart, stage.plannedEnd)}
          </Text>
          {stage.actualStart ? (
            <Text variant="caption">
              {t('schedule.actual')}{' '}
              {inWords(stage.actualStart, stage.actualEnd)}
            </Text>
          ) : null}
        </View>
        {overdue > 0 && (
          <Text variant="tag" color="destructive">
            {t('schedule.overdue', { count: overdue })}
          </Text>
        )}
      </View>
    </>
  );
  const layout = 'flex-row gap-3 px-4';
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${layout} active:bg-muted`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={layout}>
      {content}
    </View>
  );
}
