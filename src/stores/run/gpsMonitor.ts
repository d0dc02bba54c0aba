import type { Fix } from '../../domain/run/fix';
import { classifySignal, type SignalStatus } from '../../domain/run/signal';
import { createTaskQueue } from '../../domain/taskQueue';
import type { LocationAccess, StopWatching } from '../../services/location';
import { reportError } from '../../services/reportError';
import type { StoreDependencies } from '../storeDependencies';
import type { RunClock } from './runClock';

/** `failed` means that the system refused to start location updates. */
export type GpsStatus = SignalStatus | Exclude<LocationAccess, 'granted'> | 'checking' | 'failed';

export interface GpsMonitor {
  getStatus(): GpsStatus;
  /** Reads the current access, then starts or stops updates. Never rejects. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Shows the permission prompt. Call `setEnabled` afterwards. Never rejects. */
  requestAccess(): Promise<void>;
}

/** `onFix` receives each fix with its timestamp on `runClock`. */
export function createGpsMonitor(
  { services: { location }, i18n }: StoreDependencies,
  runClock: RunClock,
  onFix: (fix: Fix) => void,
): GpsMonitor {
  let access: LocationAccess | 'checking' | 'failed' = 'checking';
  let stopWatching: StopWatching | null = null;
  let searchStartMs = 0;
  let latestFix: Fix | null = null;
  // Changes are queued, so that a stop cannot overtake the start before it.
  const enqueueTask = createTaskQueue();

  function handleFix(deviceFix: Fix): void {
    const fix = runClock.convertFix(deviceFix);
    // The system's first fix can be a cached one, which says nothing about the signal.
    if (fix.timestampMs >= searchStartMs) latestFix = fix;
    onFix(fix);
  }

  async function applyEnabled(isEnabled: boolean): Promise<void> {
    const nextAccess = isEnabled ? await location.getAccess() : 'checking';
    if (nextAccess === 'granted' && !stopWatching) {
      latestFix = null;
      searchStartMs = runClock.getTimeMs();
      const notification = {
        title: i18n.t('run.notification.title'),
        body: i18n.t('run.notification.body'),
      };
      stopWatching = await location.watchFixes(notification, handleFix);
    } else if (nextAccess !== 'granted' && stopWatching) {
      const stop = stopWatching;
      stopWatching = null;
      await stop();
    }
    access = nextAccess;
  }

  async function enqueueChange(change: () => Promise<unknown>): Promise<void> {
    try {
      await enqueueTask(change);
    } catch (error) {
      reportError('Changing location updates failed', error);
      access = 'failed';
    }
  }

  return {
    getStatus: () =>
      access === 'granted'
        ? classifySignal(latestFix, searchStartMs, runClock.getTimeMs())
        : access,
    setEnabled: (isEnabled) => enqueueChange(() => applyEnabled(isEnabled)),
    requestAccess: () => enqueueChange(() => location.requestAccess()),
  };
}
