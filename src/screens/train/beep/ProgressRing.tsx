import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useColors } from '../../../theme/useColors';

interface ProgressRingProps {
  progress: Animated.Value;
  size: number;
  color: string;
}

/**
 * A ring that fills clockwise. The native driver animates only transforms, so each half of the
 * ring is a window into which a half ring rotates. The diameter is even, so the halves meet.
 */
export function ProgressRing({ progress, size, color }: ProgressRingProps): ReactElement {
  const trackColor = useColors().inset;
  const radius = Math.floor(size / 2);
  const thickness = 2 * Math.round(size / 40);
  const square = { position: 'absolute', width: 2 * radius, height: 2 * radius } as const;
  const circle = { ...square, borderRadius: radius, borderWidth: thickness };
  const half = { ...square, width: radius, overflow: 'hidden' } as const;
  const cap = { width: thickness, height: thickness, borderRadius: thickness / 2 };
  const capElement = <View style={[styles.cap, cap, { backgroundColor: color }]} />;

  function createRotation(inputRange: number[], endDegrees: number): object {
    const outputRange = ['0deg', `${endDegrees}deg`];
    const rotate = progress.interpolate({ inputRange, outputRange, extrapolate: 'clamp' });
    return { transform: [{ rotate }] };
  }

  function renderHalf(windowLeft: number, inputRange: number[]): ReactElement {
    const arcLeft = radius - windowLeft;
    return (
      <View style={[half, { left: windowLeft }]}>
        <Animated.View style={[square, { left: -windowLeft }, createRotation(inputRange, 180)]}>
          <View style={[half, { left: arcLeft }]}>
            <View style={[circle, { left: -arcLeft, borderColor: color }]} />
          </View>
        </Animated.View>
      </View>
    );
  }

  return (
    <View aria-hidden style={square}>
      <View style={[circle, { borderColor: trackColor }]} />
      {renderHalf(radius, [0, 0.5])}
      {renderHalf(0, [0.5, 1])}
      <View style={square}>{capElement}</View>
      <Animated.View style={[square, createRotation([0, 1], 360)]}>{capElement}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ cap: { alignSelf: 'center' } });
