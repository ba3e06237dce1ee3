import type { Screens } from '../../routes';
import { OutboxScreen } from './screens/OutboxScreen';

export { DiskFailure } from './components/DiskFailure';
export { ParcelCard } from './components/ParcelCard';
export { SignOutButton } from './components/SignOutButton';
export { useSignOut } from './hooks/useSignOut';

export const offlineScreens: Screens = { Outbox: () => OutboxScreen };
