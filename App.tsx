import './src/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from './src/components';
import {
  createResolver,
  ServiceContext,
  type Factories,
} from './src/infrastructure/di/container';
import type { Ports } from './src/infrastructure/di/ports';
import { serviceFactories } from './src/infrastructure/di/services';
import { Launch } from './src/navigation/Launch';

/** Builds the app around the adapters that an entry point hands in. */
export function createApp(ports: Factories<Ports>) {
  const resolve = createResolver({ ...ports, ...serviceFactories });
  return function App() {
    return (
      <ServiceContext value={resolve}>
        <QueryClientProvider client={resolve('queryClient')}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <Launch />
              <Toast />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ServiceContext>
    );
  };
}
