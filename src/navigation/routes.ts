import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RhythmWorkout, RunWorkout, SessionRequest } from '../domain/workout';

// Stored records are passed by id. A `request` is a value that describes a session to start.

export type TargetsRoutes = {
  TargetLibrary: undefined;
  RequestProfile: { query?: string; country?: string | null } | undefined;
};

export type TrainRoutes = { TrainHome: undefined; Plan: undefined; GoalList: undefined };

export type AnalysisRoutes = { AnalysisHome: undefined; EstimateMethod: undefined };

export type SettingsRoutes = {
  SettingsHome: undefined;
  Support: undefined;
  Data: undefined;
  About: undefined;
  Licences: undefined;
};

export type TabRoutes = {
  TargetsTab: NavigatorScreenParams<TargetsRoutes> | undefined;
  TrainTab: NavigatorScreenParams<TrainRoutes> | undefined;
  AnalysisTab: NavigatorScreenParams<AnalysisRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

/** Flows that cover the tab bar and that several tabs open. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ProfileDetail: { profileId: string };
  /** Edits `goalId`, or creates a goal from `profileId`, or else a personal goal. */
  GoalEditor: { goalId?: string; profileId?: string } | undefined;
  /** Edits `practiceId`, or prefills from `profileId`, or else from the active goal. */
  PracticeBuilder: { practiceId?: string; profileId?: string } | undefined;
  /** Without a `request` the user sets up and starts the session; with one it starts by itself. */
  RunSetup: { request: SessionRequest<RunWorkout> } | undefined;
  RhythmSetup: { request: SessionRequest<RhythmWorkout> } | undefined;
  TestSetup: undefined;
  LiveRun: undefined;
  LiveBeep: undefined;
  Calibration: undefined;
  SessionEnd: undefined;
  SessionSummary: { sessionId: string };
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

type TabStackRoutes = TargetsRoutes & TrainRoutes & AnalysisRoutes & SettingsRoutes;

/** Props of a screen in one of the four tabs. */
export type TabScreenProps<Name extends keyof TabStackRoutes> = CompositeScreenProps<
  NativeStackScreenProps<TabStackRoutes, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabRoutes>, NativeStackScreenProps<RootRoutes>>
>;
