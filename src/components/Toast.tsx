import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

const SHOWN_MS = 3000;
const ABOVE_BARS = 96;

const useToast = create<{ message?: string }>(() => ({}));

/** Briefly confirms something, over whichever screen comes next. */
export function showToast(message: string) {
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toast() {
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useEffect(() => {
    const timer = toast.message
      ? setTimeout(() => useToast.setState({}, true), SHOWN_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [toast]);
  return toast.message ? (
    <View
      className="pointer-events-none absolute inset-x-6 items-center"
      style={{ bottom: bottom + keyboardHeight + ABOVE_BARS }}
    >
      <View
        role="status"
        className="max-w-full rounded-2xl bg-foreground px-5 py-3"
      >
        <Text variant="label" color="background">
          {toast.message}
        </Text>
      </View>
    </View>
  ) : null;
}
