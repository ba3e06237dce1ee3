import { seoulDay } from '@meokjul/domain/seoul';
import {
  lastPlannedDay,
  shiftedAfter,
  weekdaysBetween,
} from '@meokjul/domain/stagePlan';
import { MAX_WORKING_DAYS, type Stage } from '@meokjul/domain/stages';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FieldFrame, useField } from '../../../components';
import { useFormat } from '../../../i18n/format';
import type { StageFields } from '../hooks/useStageForm';
import { Stepper } from './Stepper';

/** Moves the stages after this one, and says where that leaves the schedule. */
export function ShiftField({
  stages,
  stageId,
}: {
  stages: Stage[];
  stageId: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plannedEnd, actualEnd } = useFormContext<StageFields>().watch();
  const { value: days, setValue, frame } = useField<number>('days');
  const moved = shiftedAfter(stages, stageId, days);
  const [next] = moved;
  const last = lastPlannedDay(moved);
  if (!next || !last) {
    return null;
  }
  const today = seoulDay(Date.now());
  const endsOn = actualEnd || (plannedEnd > today ? plannedEnd : today);
  const overlap =
    next.plannedStart <= endsOn
      ? weekdaysBetween(next.plannedStart, endsOn) + 1
      : 0;
  return (
    <FieldFrame
      {...frame}
      label={t('schedule.shift')}
      hint={t(days ? 'schedule.shiftOutcome' : 'schedule.shiftHint', {
        count: moved.length,
        first: format.shortDay(next.plannedStart),
        last: format.shortDay(last),
      })}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Stepper
          label={t('schedule.shift')}
          value={days}
          min={-MAX_WORKING_DAYS}
          max={MAX_WORKING_DAYS}
          onChange={setValue}
        />
        {overlap > 0 && days + overlap <= MAX_WORKING_DAYS && (
          <Button
            compact
            variant="tinted"
            label={t('schedule.shiftClear')}
            onPress={() => setValue(days + overlap)}
            className="grow"
          />
        )}
      </View>
    </FieldFrame>
  );
}
