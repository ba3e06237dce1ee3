import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../theme';

const variants = {
  amount: 'font-bold text-[30px] leading-[36px]',
  longAmount: 'font-bold text-[22px] leading-[32px]',
  title: 'font-bold text-2xl',
  sheetTitle: 'font-bold text-xl',
  heading: 'font-bold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  label: 'font-semibold text-sm',
  note: 'font-regular text-sm',
  tag: 'font-semibold text-xs',
  caption: 'font-medium text-xs',
  // A tab bar's labels and counts keep their size, as the system's own do.
  tab: 'font-medium text-[12px] leading-[16px] tracking-tight',
  count: 'font-semibold text-[12px] leading-[16px]',
};

const tabularDigits = { fontVariant: ['tabular-nums' as const] };

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  /** Digits of one width, for won and for columns of numbers. They grow less, since they cannot wrap. */
  tabular?: boolean;
}

// A bar does not scroll away, so its text scales less, which leaves room for the content.
const maxFontScales = { content: 2, bar: 1.4 };
const MAX_TABULAR_FONT_SCALE = 1.5;

const MaxFontScaleContext = createContext(maxFontScales.content);

/** Limits how far the system's text size scales each Text inside it. */
export const FontScaleLimit = ({
  region,
  children,
}: {
  region: keyof typeof maxFontScales;
  children: ReactNode;
}) => (
  <MaxFontScaleContext value={maxFontScales[region]}>
    {children}
  </MaxFontScaleContext>
);

export function Text({
  variant = 'body',
  color = 'foreground',
  tabular,
  className = '',
  style,
  ...props
}: Props) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={
        tabular ? Math.min(maxFontScale, MAX_TABULAR_FONT_SCALE) : maxFontScale
      }
      className={`${variants[variant]} text-${color} ${className}`}
      style={tabular ? [tabularDigits, style] : style}
      {...props}
    />
  );
}
