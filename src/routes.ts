import type { Drawing } from '@meokjul/domain/drawings';
import type { AddressKind } from '@meokjul/domain/myAccount';
import type { PortfolioItem } from '@meokjul/domain/portfolio';
import type { Project } from '@meokjul/domain/projects';
import type { ExtraQuote } from '@meokjul/domain/extraQuotes';
import type { LegalPage } from '@meokjul/domain/firm';
import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import type { WorkLog } from '@meokjul/domain/workLogs';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type MainTabName =
  'Home' | 'Projects' | 'Inbox' | 'Portfolio' | 'Notifications' | 'MyPage';

export type ProjectTabName =
  'Overview' | 'Logs' | 'Drawings' | 'Schedule' | 'Documents' | 'Chat';

/** Every screen of the root stack, with its parameters. Slices open each other's screens by these names. */
export type ScreenParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  Legal: { page: LegalPage };
  Main: { screen: MainTabName } | undefined;
  Project: { projectId: string; screen?: ProjectTabName };
  ProjectForm: { project?: Project; requestId?: string };
  Customers: { projectId: string };
  Log: { projectId: string; logId: string };
  /** With `unsentId`, the form starts from that log in the outbox, and replaces it. */
  LogForm: { projectId: string; log?: WorkLog; unsentId?: string };
  Outbox: undefined;
  AddPhotos: { log: WorkLog };
  PhotoViewer: { photoIds: string[]; index: number };
  FileViewer: { fileId: string; title: string; fileName: string; mime: string };
  DrawingForm: {
    projectId: string;
    kind?: Drawing['kind'];
    title?: string;
  };
  StageForm: { projectId: string; stageId?: string };
  StageOrder: { projectId: string };
  ScheduleTemplate: { projectId: string };
  PortfolioItem: { itemId: string };
  PortfolioForm: { item?: PortfolioItem };
  RequestForm: { portfolioItem?: PortfolioItem };
  RequestSent: undefined;
  MyRequests: undefined;
  Request: { requestId: string };
  RequestAnswer: { request: QuoteRequest };
  /** Moves on from a superseded version to the newest, unless it was opened as an `earlier` one. */
  Contract: { projectId: string; contractId: string; earlier?: boolean };
  /** With `contractId`, the form starts from that version: a draft, a correction or an accepted rewrite. */
  ContractForm: { projectId: string; contractId?: string };
  Signing: { projectId: string; contractId: string };
  IdReview: { projectId: string; contractId: string };
  ExtraQuote: { projectId: string; quoteId: string };
  /** With `earlier`, the form starts from a quote that was rejected or withdrawn. */
  ExtraQuoteForm: { projectId: string; earlier?: ExtraQuote };
  QuoteApproval: { projectId: string; quoteId: string };
  Profile: undefined;
  Address: { kind: AddressKind };
  Password: undefined;
  DeleteAccount: undefined;
  Firm: undefined;
  FirmForm: undefined;
  VersionPolicyForm: undefined;
};

export type ScreenProps<Name extends keyof ScreenParams> =
  NativeStackScreenProps<ScreenParams, Name>;

/** The screens that a slice adds to the root stack. Each is a function, so that Metro's inline requires load its module on first use. */
export type Screens = {
  [Name in keyof ScreenParams]?: () => ComponentType<ScreenProps<Name>>;
};

export interface ProjectTabProps {
  projectId: string;
}

export const useScreens = () =>
  useNavigation<NativeStackNavigationProp<ScreenParams>>();
