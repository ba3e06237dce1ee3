import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../i18n/format';
import type { Tone } from '../theme';
import { HeadlineAmount } from './amounts';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface Status {
  label: string;
  tone: Tone;
}

interface SummaryProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  status: Status;
  amount: number;
  amountNote?: string;
  facts?: { label: string; value: string }[];
  children?: ReactNode;
}

/** The card that a document's screen opens with. */
export const SummaryCard = ({
  icon,
  title,
  subtitle,
  status,
  amount,
  amountNote,
  facts,
  children,
}: SummaryProps) => (
  <Card className="gap-4 p-5">
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <IconTile name={icon} />
      <Badge {...status} />
    </View>
    <View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="note" color="subtle">
          {subtitle}
        </Text>
      ) : null}
    </View>
    <View>
      <HeadlineAmount amount={amount} />
      {amountNote ? (
        <Text variant="note" color="subtle">
          {amountNote}
        </Text>
      ) : null}
    </View>
    {facts && (
      <View className="flex-row flex-wrap gap-2">
        {facts.map(({ label, value }) => (
          <View
            key={label}
            accessible
            className="min-w-[45%] max-w-full grow gap-0.5 rounded-xl bg-muted p-3"
          >
            <Text variant="caption" color="subtle">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
    )}
    {children}
  </Card>
);

interface ListedProps {
  /** The grey line above the title. */
  context: string;
  title: string;
  amount?: number;
  /** A line or two under the title. */
  detail?: string | null;
  status: Status;
  /** At the right of the status strip. */
  note?: string;
  onPress(): void;
}

/** A document in a list. */
export function DocumentCard({
  context,
  title,
  amount,
  detail,
  status: { label, tone },
  note,
  onPress,
}: ListedProps) {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <View className="gap-1 p-4">
        <Text variant="caption" color="subtle">
          {context}
        </Text>
        <View className="flex-row flex-wrap items-start justify-end gap-x-4">
          <Text
            variant="strong"
            numberOfLines={2}
            className="shrink grow basis-2/5"
          >
            {title}
          </Text>
          {amount !== undefined && (
            <Text tabular variant="strong" className="max-w-full">
              {format.won(amount)}
            </Text>
          )}
        </View>
        {detail ? (
          <Text variant="note" color="subtle" numberOfLines={3}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View className={`flex-row items-center gap-1 px-4 py-2 bg-${tone}-fill`}>
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" color={`on-${tone}`} className="max-w-full">
            {label}
          </Text>
          {note ? (
            <Text variant="caption" color={`on-${tone}`} className="max-w-full">
              {note}
            </Text>
          ) : null}
        </View>
        <Icon name="ChevronRight" size={16} color={`on-${tone}`} />
      </View>
    </Card>
  );
}
