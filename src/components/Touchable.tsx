import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReduceMotion } from '../hooks/useReduceMotion';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader says. It replaces the text of `children`. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and press feedback. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  const shouldReduceMotion = useReduceMotion();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressed && !shouldReduceMotion && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.97 }] },
});
