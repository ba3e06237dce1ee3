import type { Project } from '@meokjul/domain/projects';
import type { LegalPage } from '@meokjul/domain/firm';
import type { WorkLog } from '@meokjul/domain/workLogs';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type MainTabName = 'Home' | 'Projects' | 'Notifications' | 'MyPage';

export type ProjectTabName = 'Overview' | 'Logs';

/** Every screen of the root stack, with its parameters. Slices open each other's screens by these names. */
export type ScreenParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Legal: { page: LegalPage };
  Main: { screen: MainTabName } | undefined;
  Project: { projectId: string; screen?: ProjectTabName };
  ProjectForm: { project?: Project };
  Customers: { projectId: string };
  Log: { projectId: string; logId: string };
  LogForm: { projectId: string; log?: WorkLog };
  AddPhotos: { log: WorkLog };
  PhotoViewer: { photoIds: string[]; index: number };
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;

/** The screens that a slice adds to the root stack. */
export type Screens = {
  [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>>;
};

export interface ProjectTabProps {
  projectId: string;
}

export const useScreens = () =>
  useNavigation<NativeStackNavigationProp<ScreenParams>>();
