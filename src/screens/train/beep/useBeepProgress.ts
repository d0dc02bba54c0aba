import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { getBeepProgress } from '../../../domain/beep/beepDisplay';
import { StoresContext } from '../../../hooks/useAppStore';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { LiveBeep } from '../../../stores/beep/beepPlayer';

const SYNC_INTERVAL_S = 0.5;
/** Longer than `SYNC_INTERVAL_S`, so that the motion continues while JavaScript is busy. */
const LOOKAHEAD_S = 1;

/**
 * Returns the progress from one beep (0) to the next (1). It moves on the native driver, is set
 * from the player's position twice a second, and causes no render. It can overshoot 1.
 */
export function useBeepProgress(): Animated.Value {
  const { beep } = useRequiredContext(StoresContext);
  const shouldReduceMotion = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let lastSyncKey = '';
    function syncProgress({ live }: { live: LiveBeep | null }): void {
      if (!live) return;
      const { display, state } = live;
      const syncIndex = Math.floor(display.remainingS / SYNC_INTERVAL_S);
      const syncKey = `${state.status} ${display.nextBeepS} ${syncIndex}`;
      if (syncKey === lastSyncKey) return;
      lastSyncKey = syncKey;
      progress.setValue(getBeepProgress(display));
      if (shouldReduceMotion || state.status !== 'playing') return;
      Animated.timing(progress, {
        toValue: getBeepProgress(display, LOOKAHEAD_S),
        duration: LOOKAHEAD_S * 1000,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
    }
    syncProgress(beep.getState());
    const unsubscribe = beep.subscribe(syncProgress);
    return () => {
      unsubscribe();
      progress.stopAnimation();
    };
  }, [beep, progress, shouldReduceMotion]);

  return progress;
}
