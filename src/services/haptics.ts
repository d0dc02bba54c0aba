import * as Haptics from 'expo-haptics';

import type { HapticStrength } from '../domain/settings';

/** Both calls resolve even when nothing vibrates, and neither works with the screen off. */
export interface HapticsService {
  /** Plays one short pulse: a step of the haptic guide. */
  playPulse(strength: HapticStrength): Promise<void>;
  /** Plays a double pulse that marks an event, such as a phase change or reaching the goal. */
  playSignal(): Promise<void>;
}

const IMPACT_STYLES: Record<HapticStrength, Haptics.ImpactFeedbackStyle> = {
  light: Haptics.ImpactFeedbackStyle.Light,
  medium: Haptics.ImpactFeedbackStyle.Medium,
  strong: Haptics.ImpactFeedbackStyle.Heavy,
};

export function createHapticsService(): HapticsService {
  return {
    playPulse: (strength) => Haptics.impactAsync(IMPACT_STYLES[strength]),
    playSignal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  };
}
