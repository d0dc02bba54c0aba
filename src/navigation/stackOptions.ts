import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { Colors } from '../theme/colors';
import { fonts } from '../theme/typography';

export const NO_HEADER: NativeStackNavigationOptions = { headerShown: false };

/** Screens set their own title with `useScreenTitle`. */
export function getStackOptions(colors: Colors): NativeStackNavigationOptions {
  return {
    title: '',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily: fonts.bold, fontSize: 17 },
    headerTintColor: colors.text,
    headerStyle: { backgroundColor: colors.background },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
  };
}
