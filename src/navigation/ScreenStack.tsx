import { NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Screens } from '../routes';
import { useIsDark, usePalette } from '../theme';

const Stack = createNativeStackNavigator();

const font = (weight: string) => ({
  fontFamily: `Pretendard-${weight}`,
  fontWeight: 'normal' as const,
});
const fonts = {
  regular: font('Regular'),
  medium: font('Medium'),
  bold: font('SemiBold'),
  heavy: font('Bold'),
};

// A drag in a viewer, or a stroke on the signature pad, must not be taken for the system's swipe back.
const optionsOf: Record<string, NativeStackNavigationOptions> = {
  PhotoViewer: { animation: 'fade', gestureEnabled: false },
  FileViewer: { gestureEnabled: false },
  Signing: { gestureEnabled: false },
  QuoteApproval: { gestureEnabled: false },
};

function useNavigationTheme(): Theme {
  const { primary, background, card, foreground, border, destructive } =
    usePalette();
  return {
    dark: useIsDark(),
    fonts,
    colors: {
      primary,
      background,
      card,
      border,
      text: foreground,
      notification: destructive,
    },
  };
}

/** A stack that opens on the first of its screens. Each screen draws its own header. */
export const ScreenStack = ({ screens }: { screens: Screens }) => (
  <NavigationContainer
    theme={useNavigationTheme()}
    documentTitle={{ enabled: false }}
  >
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={optionsOf[name]}
        />
      ))}
    </Stack.Navigator>
  </NavigationContainer>
);
