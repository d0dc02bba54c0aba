import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { EstimateMethodScreen } from '../screens/analysis/EstimateMethodScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DataScreen } from '../screens/settings/DataScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupportScreen } from '../screens/settings/SupportScreen';
import { RequestProfileScreen } from '../screens/targets/RequestProfileScreen';
import { TargetLibraryScreen } from '../screens/targets/TargetLibraryScreen';
import { GoalListScreen } from '../screens/train/goal/GoalListScreen';
import { PlanScreen } from '../screens/train/plan/PlanScreen';
import { TrainScreen } from '../screens/train/TrainScreen';
import { useColors } from '../theme/useColors';
import type { AnalysisRoutes, SettingsRoutes, TargetsRoutes, TrainRoutes } from './routes';
import { getStackOptions, NO_HEADER } from './stackOptions';

const Targets = createNativeStackNavigator<TargetsRoutes>();
const Train = createNativeStackNavigator<TrainRoutes>();
const Analysis = createNativeStackNavigator<AnalysisRoutes>();
const Settings = createNativeStackNavigator<SettingsRoutes>();

export function TargetsStack(): ReactElement {
  return (
    <Targets.Navigator screenOptions={getStackOptions(useColors())}>
      <Targets.Screen name="TargetLibrary" component={TargetLibraryScreen} options={NO_HEADER} />
      <Targets.Screen name="RequestProfile" component={RequestProfileScreen} />
    </Targets.Navigator>
  );
}

export function TrainStack(): ReactElement {
  return (
    <Train.Navigator screenOptions={getStackOptions(useColors())}>
      <Train.Screen name="TrainHome" component={TrainScreen} options={NO_HEADER} />
      <Train.Screen name="Plan" component={PlanScreen} />
      <Train.Screen name="GoalList" component={GoalListScreen} />
    </Train.Navigator>
  );
}

export function AnalysisStack(): ReactElement {
  return (
    <Analysis.Navigator screenOptions={getStackOptions(useColors())}>
      <Analysis.Screen name="AnalysisHome" component={AnalysisScreen} options={NO_HEADER} />
      <Analysis.Screen name="EstimateMethod" component={EstimateMethodScreen} />
    </Analysis.Navigator>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <Settings.Navigator screenOptions={getStackOptions(useColors())}>
      <Settings.Screen name="SettingsHome" component={SettingsScreen} options={NO_HEADER} />
      <Settings.Screen name="Support" component={SupportScreen} />
      <Settings.Screen name="Data" component={DataScreen} />
      <Settings.Screen name="About" component={AboutScreen} />
      <Settings.Screen name="Licences" component={LicencesScreen} />
    </Settings.Navigator>
  );
}
