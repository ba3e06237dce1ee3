import { accountScreens, useLanguageSync } from '../features/account';
import { appUpdateScreens } from '../features/app-update';
import { contractScreens } from '../features/contracts';
import { drawingScreens } from '../features/drawings';
import { extraQuoteScreens } from '../features/extra-quotes';
import { firmScreens } from '../features/firm';
import { portfolioScreens } from '../features/portfolio';
import { requestScreens } from '../features/quote-requests';
import { scheduleScreens } from '../features/schedule';
import { useChatDelivery } from '../features/chat';
import { mediaScreens } from '../features/media';
import { useAlerts } from '../features/notifications';
import { DiskFailure, offlineScreens } from '../features/offline';
import { projectScreens } from '../features/projects';
import { logScreens, useLogDelivery } from '../features/work-logs';
import { useLiveCache } from '../infrastructure/cache/useLiveCache';
import { UserData } from '../infrastructure/user-data/UserData';
import type { Screens } from '../routes';
import { MainTabs } from './MainTabs';
import { ProjectTabs } from './ProjectTabs';
import { ScreenStack } from './ScreenStack';

function Main() {
  useAlerts();
  return <MainTabs />;
}

const screens: Screens = {
  Main: () => Main,
  Project: () => ProjectTabs,
  ...accountScreens,
  ...appUpdateScreens,
  ...contractScreens,
  ...drawingScreens,
  ...extraQuoteScreens,
  ...firmScreens,
  ...portfolioScreens,
  ...requestScreens,
  ...scheduleScreens,
  ...logScreens,
  ...mediaScreens,
  ...offlineScreens,
  ...projectScreens,
};

function Running() {
  useLiveCache();
  useLanguageSync();
  useChatDelivery();
  useLogDelivery();
  return <ScreenStack screens={screens} />;
}

const renderDiskFailure = (retry: () => void) => (
  <DiskFailure onRetry={retry} />
);

/** Every screen behind sign-in, and what runs as long as one user is signed in. */
export const SignedIn = () => (
  <UserData failed={renderDiskFailure}>
    <Running />
  </UserData>
);
