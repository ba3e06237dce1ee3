import { Chip, ChipGroup } from '../Chip';
import type { IconName } from '../Icon';
import { FieldFrame, useField, type FieldProps } from './Field';

interface Props extends FieldProps {
  choices: { value: string | null; label: string; icon?: IconName }[];
  /** The value is then an array. */
  multiple?: boolean;
}

/** Chips to choose from. An optional single choice is cleared, to null, by pressing it again. */
export function ChoiceField({ name, choices, multiple, ...labels }: Props) {
  const { value, setValue, frame } = useField<
    string | null | (string | null)[]
  >(name);
  const chosen = [value].flat();
  function toggle(choice: string | null) {
    const wasChosen = chosen.includes(choice);
    if (multiple) {
      setValue(
        wasChosen
          ? chosen.filter(other => other !== choice)
          : [...chosen, choice],
      );
    } else {
      setValue(wasChosen && labels.optional ? null : choice);
    }
  }
  return (
    <FieldFrame {...frame} {...labels}>
      <ChipGroup label={labels.label} multiple={multiple}>
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={choice.label}
            icon={choice.icon}
            selected={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
