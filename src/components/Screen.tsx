import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreens } from '../routes';
import { IconButton } from './Button';
import { SignalBanner } from './SignalBanner';
import { FontScaleLimit, Text } from './Text';

/** A screen's ground, clear of the status bar, the keyboard and, unless a tab bar is, the home bar. */
export function Screen({
  children,
  aboveTabBar,
}: {
  children: ReactNode;
  aboveTabBar?: boolean;
}) {
  const { top, bottom } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingBottom: aboveTabBar ? 0 : bottom };
  return (
    <View className="flex-1 bg-background" style={clear}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface Props {
  title: string;
  /** Buttons at the header's right. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen of the main tab bar. */
export const RootScreen = ({
  title,
  subtitle,
  actions,
  children,
}: Props & { subtitle?: string }) => (
  <Screen aboveTabBar>
    <FontScaleLimit region="bar">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-6 pb-2 pt-4">
        <View className="max-w-full grow basis-[10rem]">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="note" color="subtle" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      <SignalBanner />
    </FontScaleLimit>
    {children}
  </Screen>
);

/** A screen that was opened from another. */
export function PushedScreen({ title, actions, children }: Props) {
  const { t } = useTranslation();
  const screens = useScreens();
  return (
    <Screen>
      <FontScaleLimit region="bar">
        <View className="min-h-14 flex-row items-center border-b border-border px-2">
          <IconButton
            icon="ArrowLeft"
            label={t('common.back')}
            onPress={screens.goBack}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {title}
          </Text>
          <View className="min-w-12 flex-row">{actions}</View>
        </View>
        <SignalBanner />
      </FontScaleLimit>
      {children}
    </Screen>
  );
}

/** The bar under a screen's content that holds its main action. `note` says why that is disabled. */
export const ActionBar = ({
  note,
  children,
}: {
  note?: string;
  children: ReactNode;
}) => (
  <View className="gap-2 border-t border-border bg-background px-6 py-3">
    <FontScaleLimit region="bar">
      {note ? (
        <Text variant="note" color="subtle" className="text-center">
          {note}
        </Text>
      ) : null}
      {children}
    </FontScaleLimit>
  </View>
);
