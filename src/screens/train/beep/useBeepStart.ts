import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import type { RootNavigation } from '../../../navigation/routes';
import { reportError } from '../../../services/reportError';

export type BeepStartStatus = 'idle' | 'starting' | 'failed';

interface BeepStart {
  status: BeepStartStatus;
  /** Runs `startSession` unless one is starting, then replaces the screen with the live one. */
  start: (startSession: () => Promise<void>) => void;
}

export function useBeepStart(): BeepStart {
  const navigation = useNavigation<RootNavigation>();
  const stopSession = useAppStore('beep', (state) => state.stopSession);
  const [status, setStatus] = useState<BeepStartStatus>('idle');
  // A second tap can arrive before the render that disables the button.
  const isStartingRef = useRef(false);

  const start = useCallback(
    (startSession: () => Promise<void>) => {
      if (isStartingRef.current) return;
      isStartingRef.current = true;
      setStatus('starting');
      startSession().then(
        // The user can go back while the audio is being rendered.
        () => (navigation.isFocused() ? navigation.replace('LiveBeep') : stopSession()),
        (error: unknown) => {
          reportError('Starting a beep session failed', error);
          isStartingRef.current = false;
          setStatus('failed');
        },
      );
    },
    [navigation, stopSession],
  );

  return { status, start };
}
