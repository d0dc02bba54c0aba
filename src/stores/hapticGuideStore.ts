import { createStore, type StoreApi } from 'zustand';

import { getGuideStatus, type GuideStatus } from '../domain/guide/guideStatus';
import type { HapticGuide } from '../domain/workout';
import { createPulseTimer } from '../services/pulseTimer';
import { reportError } from '../services/reportError';
import type { StoreDependencies } from './storeDependencies';

const TEST_PULSE_COUNT = 4;
const TEST_PULSE_INTERVAL_MS = 350;

interface GuideChoice {
  /** The guide that the toggle turns on. */
  mode: Exclude<HapticGuide, 'off'>;
  isEnabled: boolean;
  targetSpeedKmh: number | null;
  /** True from a rejected pulse, which turns the guide off, until the user turns it on again. */
  hasFailed: boolean;
}

interface HapticGuideState extends GuideChoice {
  status: GuideStatus;
  /** Sets the guide for a session. With `off`, the toggle offers Personal if it is calibrated. */
  selectGuide(guide: HapticGuide): void;
  setEnabled(isEnabled: boolean): void;
  /** Null silences the guide: in a countdown, a recovery or a pause, and after the session. */
  setTargetSpeed(targetSpeedKmh: number | null): void;
  /** Plays a few pulses at the strength in settings. Rejects when the device refuses one. */
  playTestPulses(): Promise<void>;
}

export type HapticGuideStore = StoreApi<HapticGuideState>;

export function createHapticGuideStore({
  services: { appState, clock, haptics },
  settings,
  userData,
}: StoreDependencies): HapticGuideStore {
  const playPulse = (): Promise<void> =>
    haptics.playPulse(settings.getState().settings.hapticStrength);

  const pulseTimer = createPulseTimer(clock, () => {
    playPulse().catch((error: unknown) => {
      reportError('Haptic pulse failed', error);
      updateGuide({ isEnabled: false, hasFailed: true });
    });
  });

  function updateGuide(changes: Partial<GuideChoice> = {}): void {
    const { mode, isEnabled, targetSpeedKmh } = { ...store.getState(), ...changes };
    const status = getGuideStatus({
      guide: isEnabled ? mode : 'off',
      targetSpeedKmh,
      points: userData.getState().calibration?.points ?? [],
      hapticSupport: settings.getState().settings.hapticSupport,
    });
    store.setState({ ...changes, status });
    const isPulsing = status.type === 'pulsing' && appState.isForeground();
    pulseTimer.setCadence(isPulsing ? status.cadenceSpm : null);
  }

  const store = createStore<HapticGuideState>(() => ({
    mode: 'quick',
    isEnabled: false,
    targetSpeedKmh: null,
    hasFailed: false,
    status: { type: 'off' },
    selectGuide(guide) {
      const defaultMode = userData.getState().calibration ? 'personal' : 'quick';
      const mode = guide === 'off' ? defaultMode : guide;
      updateGuide({ mode, isEnabled: guide !== 'off', hasFailed: false });
    },
    setEnabled: (isEnabled) => updateGuide({ isEnabled, hasFailed: false }),
    setTargetSpeed: (targetSpeedKmh) => updateGuide({ targetSpeedKmh }),
    async playTestPulses() {
      await playPulse();
      for (let pulseIndex = 1; pulseIndex < TEST_PULSE_COUNT; pulseIndex += 1) {
        await new Promise<void>((resolve) => clock.startTimer(resolve, TEST_PULSE_INTERVAL_MS));
        await playPulse();
      }
    },
  }));

  appState.subscribe(() => updateGuide());
  settings.subscribe(() => updateGuide());
  userData.subscribe(() => updateGuide());
  return store;
}
