import { accountScreens, useLanguageSync } from '../features/account';
import { mediaScreens } from '../features/media';
import { projectScreens } from '../features/projects';
import { logScreens } from '../features/work-logs';
import { useLiveCache } from '../infrastructure/cache/useLiveCache';
import type { Screens } from '../routes';
import { MainTabs } from './MainTabs';
import { ProjectTabs } from './ProjectTabs';
import { ScreenStack } from './ScreenStack';

const screens: Screens = {
  Main: MainTabs,
  Project: ProjectTabs,
  ...accountScreens,
  ...logScreens,
  ...mediaScreens,
  ...projectScreens,
};

/** Every screen behind sign-in, and what runs as long as one user is signed in. */
export function SignedIn() {
  useLiveCache();
  useLanguageSync();
  return <ScreenStack screens={screens} />;
}
