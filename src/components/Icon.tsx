import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type ColorRole, type Tone } from '../theme/colors';
import { radius } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon on a tinted rounded square. */
export function IconTile({ name, tone }: { name: IconName; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Icon name={name} size={22} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
