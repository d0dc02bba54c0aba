import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import type { RootNavigation } from '../../../navigation/routes';
import { reportError } from '../../../services/reportError';

type BeepStartStatus = 'idle' | 'starting' | 'failed';

interface BeepStart {
  status: BeepStartStatus;
  /** Runs `startSession` unless one is starting, then opens the live screen or an error. */
  startBeeps: (startSession: () => Promise<void>) => void;
}

export function useBeepStart(): BeepStart {
  const { t } = useTranslation();
  const { dialog } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const stopSession = useAppStore('beep', (state) => state.stopSession);
  const [status, setStatus] = useState<BeepStartStatus>('idle');
  // A second tap can arrive before the render that disables the button.
  const isStartingRef = useRef(false);

  function handleFailure(error: unknown): void {
    reportError('Starting a beep session failed', error);
    isStartingRef.current = false;
    setStatus('failed');
    dialog.alert({
      title: t('beep.startFailed.title'),
      message: t('beep.startFailed.message'),
      closeLabel: t('common.close'),
    });
  }

  function startBeeps(startSession: () => Promise<void>): void {
    if (isStartingRef.current) return;
    isStartingRef.current = true;
    setStatus('starting');
    // The user can go back while the audio is being rendered.
    startSession().then(
      () => (navigation.isFocused() ? navigation.replace('LiveBeep') : stopSession()),
      handleFailure,
    );
  }

  return { status, startBeeps };
}
