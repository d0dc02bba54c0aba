import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactElement } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { SessionSummaryScreen } from '../screens/analysis/summary/SessionSummaryScreen';
import { ProfileDetailScreen } from '../screens/targets/ProfileDetailScreen';
import { LiveBeepScreen } from '../screens/train/beep/LiveBeepScreen';
import { RhythmSetupScreen } from '../screens/train/beep/RhythmSetupScreen';
import { TestSetupScreen } from '../screens/train/beep/TestSetupScreen';
import { CalibrationScreen } from '../screens/train/calibration/CalibrationScreen';
import { GoalEditorScreen } from '../screens/train/goal/GoalEditorScreen';
import { PracticeBuilderScreen } from '../screens/train/practice/PracticeBuilderScreen';
import { LiveRunScreen } from '../screens/train/run/LiveRunScreen';
import { RunSetupScreen } from '../screens/train/run/RunSetupScreen';
import { SessionEndScreen } from '../screens/train/SessionEndScreen';
import type { RecordingPhase } from '../stores/recordingStore';
import { ColorSchemeContext, useColors } from '../theme/useColors';
import type { RootRoutes } from './routes';
import { getStackOptions, NO_HEADER } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator<RootRoutes>();

/** Returns the routes to open with, so that an unfinished session is always on top. */
function getInitialRouteNames(phase: RecordingPhase): (keyof RootRoutes)[] {
  switch (phase.status) {
    case 'live':
      return ['Tabs', phase.kind === 'run' ? 'LiveRun' : 'LiveBeep'];
    case 'interrupted':
    case 'saving':
    case 'saveFailed':
      return ['Tabs', 'SessionEnd'];
    case 'idle':
    case 'saved':
    case 'empty':
      return ['Tabs'];
  }
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, card, text, border } = colors;
  const phase = useAppStore('recording', (state) => state.phase);
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { primary, background, card, text, border, notification: primary },
      }}
      initialState={{ routes: getInitialRouteNames(phase).map((name) => ({ name })) }}
    >
      <Root.Navigator screenOptions={getStackOptions(colors)}>
        <Root.Screen name="Tabs" component={TabNavigator} options={NO_HEADER} />
        <Root.Screen name="ProfileDetail" component={ProfileDetailScreen} />
        <Root.Screen name="GoalEditor" component={GoalEditorScreen} />
        <Root.Screen name="PracticeBuilder" component={PracticeBuilderScreen} />
        <Root.Screen name="RunSetup" component={RunSetupScreen} />
        <Root.Screen name="RhythmSetup" component={RhythmSetupScreen} />
        <Root.Screen name="TestSetup" component={TestSetupScreen} />
        <Root.Screen name="Calibration" component={CalibrationScreen} />
        <Root.Screen name="SessionSummary" component={SessionSummaryScreen} options={NO_HEADER} />
        <Root.Group screenOptions={{ ...NO_HEADER, gestureEnabled: false, animation: 'fade' }}>
          <Root.Screen name="LiveRun" component={LiveRunScreen} />
          <Root.Screen name="LiveBeep" component={LiveBeepScreen} />
          <Root.Screen name="SessionEnd" component={SessionEndScreen} />
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
