import type { Stage } from '@meokjul/domain/stages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components';
import { useSpanWords } from '../hooks/useSpanWords';

interface Props {
  name: string;
  /** Unset for a stage that is left out of the schedule. */
  plan?: Pick<Stage, 'plannedStart' | 'plannedEnd'>;
}

/** A stage's name over its planned dates, beside the controls of a form's row. */
export function StageLabel({ name, plan }: Props) {
  const { t } = useTranslation();
  const formatSpan = useSpanWords();
  return (
    <View className="shrink grow basis-[5.5rem]">
      <Text variant="strong" color={plan ? 'foreground' : 'subtle'}>
        {name}
      </Text>
      <Text variant="caption" color="subtle">
        {plan
          ? formatSpan(plan.plannedStart, plan.plannedEnd)
          : t('schedule.leftOut')}
      </Text>
    </View>
  );
}
