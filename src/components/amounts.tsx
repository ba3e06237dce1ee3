import { View } from 'react-native';
import { useFormat } from '../i18n/format';
import { Text } from './Text';

interface Entry {
  label: string;
  /** Won, or words that stand in its place. */
  amount: number | string;
}

interface LineProps extends Entry {
  /** Under the label, such as quantity × price. */
  note?: string;
  strong?: boolean;
}

/** Where the two do not fit side by side, the amount takes a line of its own and is never cut. */
function AmountLine({
  label,
  amount,
  note,
  strong,
  quiet,
}: LineProps & { quiet?: boolean }) {
  const format = useFormat();
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-end gap-x-4"
    >
      <View className="shrink grow basis-1/2">
        <Text
          variant={strong ? 'strong' : quiet ? 'note' : 'body'}
          color={quiet ? 'subtle' : 'foreground'}
        >
          {label}
        </Text>
        {note ? (
          <Text tabular variant="note" color="subtle">
            {note}
          </Text>
        ) : null}
      </View>
      <Text
        tabular
        variant={quiet ? 'note' : 'strong'}
        className="max-w-full text-right"
      >
        {typeof amount === 'number' ? format.won(amount) : amount}
      </Text>
    </View>
  );
}

/** One priced row of a RowGroup. */
export const AmountRow = (line: LineProps) => (
  <View className="px-4 py-3">
    <AmountLine {...line} />
  </View>
);

/** The last row of a RowGroup: the parts of a total, then the total unless it stands above. */
export const AmountTotals = ({
  rows,
  total,
}: {
  rows: Entry[];
  total?: Entry;
}) => (
  <View className="gap-2 bg-muted px-4 py-3">
    {rows.map(row => (
      <AmountLine key={row.label} quiet {...row} />
    ))}
    {total && <AmountLine strong {...total} />}
  </View>
);

const BILLION = 1_000_000_000;

/** The large total at the top of a card. It is large already, and keeps its size so that it stays on one line. */
export function HeadlineAmount({ amount }: { amount: number }) {
  const format = useFormat();
  return (
    <Text
      tabular
      variant={Math.abs(amount) < BILLION ? 'amount' : 'longAmount'}
      maxFontSizeMultiplier={1}
    >
      {format.won(amount)}
    </Text>
  );
}
