import { useRef } from 'react';
import { Card } from './Card';
import { Dialog } from './Dialog';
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
