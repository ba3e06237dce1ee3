import { AppState } from 'react-native';

/** Reports each return of the app to the foreground, and returns the way to stop. */
export function watchReturns(listener: () => void) {
  const subscription = AppState.addEventListener(
    'change',
    state => state === 'active' && listener(),
  );
  return () => subscription.remove();
}
