import { createStore, type StoreApi } from 'zustand';

import { calibrationSchema } from '../domain/calibration';
import {
  createCalibrationFlow,
  getCue,
  getMeasuredPoints,
  getRemainingMs,
  isRunningPhase,
  reduceCalibrationFlow,
  type CalibrationCue,
  type CalibrationEvent,
  type CalibrationFlow,
  type ClockReading,
} from '../domain/guide/calibrationFlow';
import type { CancelTimer } from '../services/clock';
import type { PedometerAccess } from '../services/pedometer';
import { reportError } from '../services/reportError';
import { createPaceTracker } from './calibration/paceTracker';
import { startStepRecording, type StepRecording } from './calibration/stepRecording';
import type { StoreDependencies } from './storeDependencies';

const TICK_INTERVAL_MS = 250;
/** iOS stores steps a few seconds after they are taken. */
const SENSOR_DELAY_MS = 3000;

interface CalibrationData {
  /** Null while the user chooses the speeds. */
  flow: CalibrationFlow | null;
  pedometerAccess: PedometerAccess;
  hasLocationAccess: boolean;
  /** True once the sensor has given no cadence for a stage. */
  hasSensorFailed: boolean;
  hasSoundFailed: boolean;
  currentSpeedKmh: number | null;
  /** The GPS speed over the latest count. */
  averageSpeedKmh: number | null;
}

interface CalibrationState extends CalibrationData {
  /** Asks for motion and location access, then opens the first stage whatever the answers. */
  beginCalibration(speedsKmh: number[]): Promise<void>;
  startStage(): void;
  /** Returns to the start of a stage, stopping the current one. */
  redoStage(stageIndex: number): void;
  confirmCadence(cadenceSpm: number): void;
  /** Drops the stages that are not measured and shows the result. */
  finishEarly(): void;
  /** The only write: until it resolves, the previous calibration applies. */
  saveCalibration(): Promise<void>;
  /** Discards the flow and releases the sensors. */
  closeCalibration(): void;
}

export type CalibrationStore = StoreApi<CalibrationState>;

const INITIAL_DATA: CalibrationData = {
  flow: null,
  pedometerAccess: 'missing',
  hasLocationAccess: false,
  hasSensorFailed: false,
  hasSoundFailed: false,
  currentSpeedKmh: null,
  averageSpeedKmh: null,
};

/** Returns `sensor` when the phone counts the steps, and otherwise why the user should. */
export function selectStepCounter({
  pedometerAccess,
  hasSensorFailed,
}: CalibrationData): 'sensor' | 'unreliable' | 'denied' | 'missing' {
  if (pedometerAccess !== 'granted') return pedometerAccess;
  return hasSensorFailed ? 'unreliable' : 'sensor';
}

export function createCalibrationStore(dependencies: StoreDependencies): CalibrationStore {
  const { services, settings, userData } = dependencies;
  const { appState, audio, clock, haptics, location, pedometer } = services;
  const paceTracker = createPaceTracker(dependencies);
  let stepRecording: StepRecording | null = null;
  let cancelTimer: CancelTimer | null = null;
  let closeCount = 0;

  function readClock(): ClockReading {
    return { monotonicMs: clock.getMonotonicTimeMs(), wallMs: clock.getWallTimeMs() };
  }

  /** The count depends on these sounds, so they ignore the setting that mutes practice beeps. */
  function playCue(cue: CalibrationCue): void {
    audio.playSound(cue, settings.getState().settings.volume).catch((error: unknown) => {
      reportError('Calibration sound failed', error);
      store.setState({ hasSoundFailed: true });
    });
    if (cue === 'countdown') return;
    haptics.playSignal().catch((error: unknown) => reportError('Haptic signal failed', error));
  }

  function stopStage(): void {
    cancelTimer?.();
    stepRecording?.stop();
    stepRecording = null;
  }

  function readSensor(): void {
    const recording = stepRecording;
    store.setState({ averageSpeedKmh: paceTracker.getAverageSpeedKmh() });
    if (!recording) return dispatchEvent({ type: 'sensorRead', cadenceSpm: null });
    cancelTimer = clock.startTimer(async () => {
      const cadenceSpm = await recording.readCadence();
      if (recording !== stepRecording) return;
      if (cadenceSpm === null) store.setState({ hasSensorFailed: true });
      dispatchEvent({ type: 'sensorRead', cadenceSpm });
    }, SENSOR_DELAY_MS);
  }

  function dispatchEvent(event: CalibrationEvent): void {
    const previousFlow = store.getState().flow;
    if (!previousFlow) return;
    const flow = reduceCalibrationFlow(previousFlow, event);
    if (flow === previousFlow) return;
    store.setState({ flow, currentSpeedKmh: paceTracker.getCurrentSpeedKmh() });

    const cue = getCue(previousFlow.phase, flow.phase);
    if (cue) playCue(cue);
    if (isRunningPhase(flow.phase)) {
      // Ticks fall on multiples of the interval before the next sound, so one lands on the sound.
      const delayMs = getRemainingMs(flow.phase) % TICK_INTERVAL_MS || TICK_INTERVAL_MS;
      cancelTimer = clock.startTimer(
        () => dispatchEvent({ type: 'tick', time: readClock() }),
        delayMs,
      );
    } else if (flow.phase.type === 'reading') readSensor();
    else stopStage();
  }

  async function requestLocationAccess(): Promise<boolean> {
    const access = await location.getAccess();
    return (access === 'undetermined' ? await location.requestAccess() : access) === 'granted';
  }

  const store = createStore<CalibrationState>((set, get) => ({
    ...INITIAL_DATA,
    async beginCalibration(speedsKmh) {
      const initialCloseCount = closeCount;
      const pedometerAccess = await pedometer.requestAccess().catch((error: unknown) => {
        reportError('Motion access request failed', error);
        return 'missing' as const;
      });
      const hasLocationAccess = await requestLocationAccess().catch((error: unknown) => {
        reportError('Location access request failed', error);
        return false;
      });
      // The user left the screen while a request was pending.
      if (closeCount !== initialCloseCount) return;
      set({ flow: createCalibrationFlow(speedsKmh), pedometerAccess, hasLocationAccess });
    },
    startStage() {
      if (get().flow?.phase.type !== 'ready') return;
      const time = readClock();
      if (get().pedometerAccess === 'granted') stepRecording = startStepRecording(services, time);
      paceTracker.startStage();
      set({ hasSoundFailed: false });
      dispatchEvent({ type: 'start', time });
    },
    redoStage: (stageIndex) => dispatchEvent({ type: 'redo', stageIndex }),
    confirmCadence: (cadenceSpm) => dispatchEvent({ type: 'confirm', cadenceSpm }),
    finishEarly: () => dispatchEvent({ type: 'finish' }),
    async saveCalibration() {
      const { flow } = get();
      const { calibration: previous, saveCalibration } = userData.getState();
      // The newest calibration applies, so this one must be newer even if a clock was wrong.
      const createdAt = Math.max(clock.getWallTimeMs(), (previous?.createdAt ?? 0) + 1);
      await saveCalibration(
        calibrationSchema.parse({
          id: services.createId(),
          device: 'phone',
          points: flow && getMeasuredPoints(flow),
          createdAt,
          updatedAt: createdAt,
        }),
      );
    },
    closeCalibration() {
      closeCount += 1;
      stopStage();
      set(INITIAL_DATA);
    },
  }));

  function updateLocationWatch(): void {
    const { flow, hasLocationAccess } = store.getState();
    const isMeasuring = flow !== null && flow.phase.type !== 'result';
    paceTracker.setWatching(isMeasuring && hasLocationAccess && appState.isForeground());
  }
  store.subscribe(updateLocationWatch);
  appState.subscribe(updateLocationWatch);
  return store;
}
