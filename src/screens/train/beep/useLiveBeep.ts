import { useAppStore } from '../../../hooks/useAppStore';
import type { LiveBeep } from '../../../stores/beep/beepPlayer';

/** Subscribes to one part of the live session, which changes ten times a second. */
export function useLiveBeep<Selection>(selector: (live: LiveBeep) => Selection): Selection {
  return useAppStore('beep', ({ live }) => {
    if (!live) throw new Error('useLiveBeep was called before a beep session started');
    return selector(live);
  });
}

/** Returns the colour role of the session: a test and practice never look alike. */
export function useAccent(): 'primary' | 'rhythm' {
  return useLiveBeep(({ state }) => (state.isTest ? 'primary' : 'rhythm'));
}
