import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useFormat } from '../i18n/format';
import { isRefusal, useOnline } from '../infrastructure';
import { usePalette } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { PushedScreen } from './Screen';
import { FetchedAt } from './SignalBanner';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  hint: string;
  /** The next actions. */
  children?: ReactNode;
}

export const EmptyState = ({ icon, title, hint, children }: EmptyProps) => (
  <ScrollView
    tabIndex={0}
    className="flex-1"
    contentContainerClassName="grow items-center justify-center gap-2 px-8 py-10"
  >
    <View className="mb-3 h-20 w-20 items-center justify-center rounded-3xl bg-accent">
      <Icon name={icon} size={36} color="on-accent" />
    </View>
    <Text variant="heading" className="text-center">
      {title}
    </Text>
    <Text color="subtle" className="text-center">
      {hint}
    </Text>
    {children ? (
      <View className="mt-5 gap-3 self-stretch">{children}</View>
    ) : null}
  </ScrollView>
);

/** Holds grey placeholder shapes, and is read out as one loading indicator. */
export function SkeletonFrame({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className={`flex-1 gap-3 overflow-hidden ${className}`}
    >
      {children}
    </View>
  );
}

/** Grey cards in the shape of what is coming: rows of text, or cards with a picture. */
export function Skeleton({ shape = 'rows' }: { shape?: 'rows' | 'pictures' }) {
  return (
    <SkeletonFrame className="px-6 pt-4">
      {[0, 1, 2].map(index => (
        <Card key={index}>
          {shape === 'pictures' && <View className="h-36 bg-muted" />}
          <View className="gap-3 p-4">
            <View className="h-4 w-1/2 rounded-full bg-muted" />
            <View className="h-3 w-5/6 rounded-full bg-muted" />
            <View className="h-3 w-1/3 rounded-full bg-muted" />
          </View>
        </Card>
      ))}
    </SkeletonFrame>
  );
}

/** The end of a list, while its next page is on the way. */
export function LoadingMore() {
  const { t } = useTranslation();
  const { subtle } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={subtle}
      className="py-4"
    />
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  dataUpdatedAt?: number;
  error: unknown;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A query's data, or its loading or failed state. Old data stays through a failure, unless access to it has ended. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: LoadedProps<Data>) {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  if (isRefusal(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="SearchX"
        title={t('common.goneTitle')}
        hint={t('errors.not_found')}
      />
    );
  }
  if (query.data !== undefined) {
    return (
      <>
        {children(query.data)}
        {!online && query.dataUpdatedAt ? (
          <FetchedAt at={query.dataUpdatedAt} />
        ) : null}
      </>
    );
  }
  return query.error ? (
    <EmptyState
      icon="CloudOff"
      title={t('common.failedTitle')}
      hint={format.failure(query.error)}
    >
      <Button
        variant="outline"
        icon="RotateCw"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  ) : (
    skeleton
  );
}

/** For a screen that draws its own header once it has its data, such as a form. Until then there is still a way back. */
export const LoadedScreen = <Data,>({
  title,
  ...loaded
}: LoadedProps<Data> & { title: string }) =>
  loaded.query.data === undefined ? (
    <PushedScreen title={title}>
      <Loaded {...loaded} />
    </PushedScreen>
  ) : (
    loaded.children(loaded.query.data)
  );
