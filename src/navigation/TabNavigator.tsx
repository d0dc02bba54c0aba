import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useAppStore } from '../hooks/useAppStore';
import { fonts } from '../theme/typography';
import { useColors } from '../theme/useColors';
import type { TabRoutes } from './routes';
import { AnalysisStack, SettingsStack, TargetsStack, TrainStack } from './tabStacks';

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'TargetsTab', key: 'targets', icon: 'flag', component: TargetsStack },
  { name: 'TrainTab', key: 'train', icon: 'stopwatch', component: TrainStack },
  { name: 'AnalysisTab', key: 'analysis', icon: 'stats-chart', component: AnalysisStack },
  { name: 'SettingsTab', key: 'settings', icon: 'settings', component: SettingsStack },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasGoal = useAppStore('userData', (state) => state.activeGoal !== null);
  const [initialRouteName] = useState<keyof TabRoutes>(hasGoal ? 'TrainTab' : 'TargetsTab');
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          borderTopWidth: 0,
          boxShadow: '0 -2px 8px rgba(0, 0, 0, 0.06)',
        },
      }}
    >
      {TABS.map(({ name, key, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${key}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
