import type { HapticStrength } from '../../src/domain/settings';
import type { Clock } from '../../src/services/clock';
import type { HapticsService } from '../../src/services/haptics';

/** Records each call at the clock's monotonic time. */
export interface FakeHaptics extends HapticsService {
  pulses: { timeMs: number; strength: HapticStrength }[];
  signalTimesMs: number[];
}

export function createFakeHaptics(clock: Clock): FakeHaptics {
  const haptics: FakeHaptics = {
    pulses: [],
    signalTimesMs: [],
    async playPulse(strength) {
      haptics.pulses.push({ timeMs: clock.getMonotonicTimeMs(), strength });
    },
    async playSignal() {
      haptics.signalTimesMs.push(clock.getMonotonicTimeMs());
    },
  };
  return haptics;
}
