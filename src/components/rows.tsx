import { Children, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../theme';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
  /** Shown at the right. A row that can be pressed has a chevron after it. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  children,
}: RowProps) {
  const layout = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="note" color="subtle">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${layout} active:bg-muted`}
    >
      {content}
      <Icon name="ChevronRight" />
    </Pressable>
  ) : (
    <View className={layout}>{content}</View>
  );
}

/** A card of rows with a rule between each two. */
export const RowGroup = ({ children }: { children: ReactNode }) => (
  <Card>
    {Children.map(Children.toArray(children), (row, place) => (
      <Fragment>
        {place > 0 && <View className="h-px bg-border" />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export function Section({
  title,
  count,
  children,
}: {
  title: string;
  count?: number;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" color="subtle">
        {count ? t('common.counted', { title, count }) : title}
      </Text>
      {children}
    </View>
  );
}

/** A small fact with its icon, as under a title. */
export const Meta = ({ icon, text }: { icon: IconName; text: string }) => (
  <View className="max-w-full shrink flex-row items-center gap-1.5">
    <Icon name={icon} size={16} />
    <Text variant="note" color="subtle" className="shrink">
      {text}
    </Text>
  </View>
);

const LARGE_TEXT = 1.3;

/** Facts as tiles, two to a line unless the text is large. */
export function FactTiles({
  facts,
}: {
  facts: { icon: IconName; label: string; value: string }[];
}) {
  const { fontScale } = useWindowDimensions();
  const width =
    fontScale > LARGE_TEXT ? 'basis-full' : 'min-w-[7rem] basis-2/5';
  return (
    <View className="flex-row flex-wrap gap-3">
      {facts.map(({ icon, label, value }) => (
        <Card key={label} className={`grow gap-1.5 p-4 ${width}`}>
          <Meta icon={icon} text={label} />
          <Text variant="strong">{value}</Text>
        </Card>
      ))}
    </View>
  );
}
