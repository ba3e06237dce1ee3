import { useRef } from 'react';
import { Pressable } from 'react-native';
import { Card } from './Card';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Row, type RowProps } from './rows';

interface Props {
  visible: boolean;
  title: string;
  actions: (RowProps & { onPress(): void })[];
  onClose(): void;
}

/** A sheet of choices. The chosen one runs after the sheet has gone. */
export function ActionSheet({ actions, ...dialog }: Props) {
  const chosen = useRef<() => void>(undefined);
  function runChosen() {
    chosen.current?.();
    chosen.current = undefined;
  }
  return (
    <Dialog sheet {...dialog} onHidden={runChosen}>
      {actions.map(action => (
        <Card key={action.title}>
          <Row
            {...action}
            onPress={() => {
              chosen.current = action.onPress;
              dialog.onClose();
            }}
          />
        </Card>
      ))}
    </Dialog>
  );
}

export const FloatingButton = ({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className="absolute bottom-6 right-6 h-14 w-14 items-center justify-center rounded-full bg-primary shadow-md active:opacity-80"
  >
    <Icon name="Plus" size={28} color="on-solid" />
  </Pressable>
);
