import { seoulDay } from '@meokjul/domain/seoul';
import { timeAxis } from '@meokjul/domain/timeAxis';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';
import {
  Button,
  EmptyState,
  FloatingButton,
  Loaded,
  usePullToRefresh,
} from '../../../components';
import { useIsStaff } from '../../../infrastructure';
import { useScreens, type ProjectTabProps } from '../../../routes';
import { AxisHeader } from '../components/AxisHeader';
import { ScheduleSummary } from '../components/ScheduleSummary';
import { StageRow } from '../components/StageRow';
import { useSchedule, type Schedule } from '../hooks/useSchedule';

const AXIS_PLACE = [1];

function NoSchedule({ projectId }: ProjectTabProps) {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const isStaff = useIsStaff();
  return (
    <EmptyState
      icon="CalendarRange"
      title={t('schedule.emptyTitle')}
      hint={t(isStaff ? 'schedule.staffEmptyHint' : 'schedule.emptyHint')}
    >
      {isStaff && (
        <>
          <Button
            label={t('schedule.fromTemplate')}
            onPress={() => navigate('ScheduleTemplate', { projectId })}
          />
          <Button
            variant="outline"
            label={t('schedule.add')}
            onPress={() => navigate('StageForm', { projectId })}
          />
        </>
      )}
    </EmptyState>
  );
}

function StageChart({
  project,
  stages,
  reload,
}: Schedule & { reload(): Promise<unknown> }) {
  const { t } = useTranslation();
  const { navigate } = useScreens();
  const isStaff = useIsStaff();
  const pull = usePullToRefresh(reload);
  const projectId = project.id;
  const today = seoulDay(Date.now());
  const axis = timeAxis(stages, today);
  return (
    <>
      <ScrollView
        tabIndex={0}
        stickyHeaderIndices={AXIS_PLACE}
        refreshControl={<RefreshControl {...pull} />}
      >
        <ScheduleSummary project={project} stages={stages} />
        <View>
          <AxisHeader axis={axis} />
        </View>
        <View className={`gap-3 px-6 ${isStaff ? 'pb-28' : 'pb-8'}`}>
          <View className="-mt-px overflow-hidden rounded-b-2xl border border-border bg-card py-1">
            {stages.map((stage, place) => (
              <StageRow
                key={stage.id}
                stage={stage}
                axis={axis}
                today={today}
                isFirst={place === 0}
                isLast={place === stages.length - 1}
                onPress={
                  isStaff
                    ? () =>
                        navigate('StageForm', { projectId, stageId: stage.id })
                    : undefined
                }
              />
            ))}
          </View>
          {isStaff && stages.length > 1 && (
            <Button
              variant="outline"
              label={t('schedule.reorder')}
              onPress={() => navigate('StageOrder', { projectId })}
            />
          )}
        </View>
      </ScrollView>
      {isStaff && (
        <FloatingButton
          label={t('schedule.add')}
          onPress={() => navigate('StageForm', { projectId })}
        />
      )}
    </>
  );
}

export function ScheduleTab({ projectId }: ProjectTabProps) {
  const query = useSchedule(projectId);
  return (
    <Loaded query={query}>
      {schedule =>
        schedule.stages.length > 0 ? (
          <StageChart {...schedule} reload={query.refetch} />
        ) : (
          <NoSchedule projectId={projectId} />
        )
      }
    </Loaded>
  );
}
