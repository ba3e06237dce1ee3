import { seoulDay } from '@meokjul/domain/seoul';
import { settleProgress } from '@meokjul/domain/stageProgress';
import { stageStatuses, type Stage } from '@meokjul/domain/stages';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipGroup,
  DateField,
  FieldFrame,
  ProgressBar,
} from '../../../components';
import type { StageFields } from '../hooks/useStageForm';
import { stageColors } from '../stageColors';
import { Stepper } from './Stepper';

const PCT_STEP = 10;

/** Status, percent and actual dates, which follow each other here as they will on the server. */
export function ProgressFields({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { watch, setValue } = useFormContext<StageFields>();
  const shown = watch();
  const today = seoulDay(Date.now());

  function change(wanted: Partial<Pick<Stage, 'status' | 'pct'>>) {
    const next = settleProgress(
      { ...shown, actualStart: null, actualEnd: null },
      wanted,
      today,
    );
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('status', next.status, options);
    setValue('pct', next.pct, options);
    for (const name of ['actualStart', 'actualEnd'] as const) {
      // A date that still applies is kept, and one that a slip of the thumb cleared comes back.
      setValue(
        name,
        next[name] ? shown[name] || stage[name] || today : '',
        options,
      );
    }
  }

  return (
    <>
      <FieldFrame label={t('schedule.statusLabel')}>
        <ChipGroup label={t('schedule.statusLabel')}>
          {stageStatuses.map(status => (
            <Chip
              key={status}
              label={t(`schedule.status.${status}`)}
              selected={status === shown.status}
              onPress={() => change({ status })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FieldFrame label={t('schedule.pct')}>
        <View className="flex-row items-center gap-4">
          <Stepper
            label={t('schedule.pct')}
            value={shown.pct}
            min={0}
            max={100}
            step={PCT_STEP}
            onChange={pct => change({ pct })}
          />
          <View aria-hidden className="flex-1">
            <ProgressBar
              pct={shown.pct}
              color={stageColors[shown.status]}
              label={t('schedule.pct')}
            />
          </View>
        </View>
      </FieldFrame>
      {shown.actualStart ? (
        <DateField
          name="actualStart"
          label={t('schedule.actualStart')}
          latest={today}
        />
      ) : null}
      {shown.actualEnd ? (
        <DateField
          name="actualEnd"
          label={t('schedule.actualEnd')}
          latest={today}
        />
      ) : null}
    </>
  );
}
