import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { isRunning } from '../../../domain/beep/beepMachine';
import { useAppStore } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useColors } from '../../../theme/useColors';
import { useAccent, useLiveBeep } from './useLiveBeep';

export function LiveBeepControls(): ReactElement {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const accentStyle = { backgroundColor: useColors()[useAccent()] };
  const isTest = useLiveBeep(({ state }) => state.isTest);
  const isPlaying = useLiveBeep(({ state }) => isRunning(state) || state.status === 'finished');
  const isFirstCountdown = useLiveBeep(
    ({ display }) => display.phase === 'countdown' && display.completedShuttleCount === 0,
  );
  const hasShuttles = useLiveBeep(({ display }) => display.completedShuttleCount > 0);
  const isSaving = useAppStore('recording', ({ phase }) => phase.status === 'saving');
  const pauseSession = useAppStore('beep', (state) => state.pauseSession);
  const resumeSession = useAppStore('beep', (state) => state.resumeSession);
  const stopSession = useAppStore('beep', (state) => state.stopSession);

  async function confirmAndStop(): Promise<void> {
    const isConfirmed =
      !hasShuttles ||
      (await askConfirmation({
        title: t('beep.live.stopTitle'),
        message: t('beep.live.stopMessage'),
        confirmLabel: t('beep.live.stop'),
      }));
    if (isConfirmed) stopSession();
  }

  if (isPlaying && isFirstCountdown) {
    return (
      <Button size="live" variant="secondary" label={t('common.cancel')} onPress={stopSession} />
    );
  }
  if (isPlaying && isTest) {
    return (
      <Button
        size="live"
        icon="stop"
        label={t('beep.live.stopped')}
        isBusy={isSaving}
        onPress={stopSession}
      />
    );
  }
  const resumeLabel = t(isTest ? 'beep.live.restart' : 'beep.live.resume');
  return (
    <Row>
      <Button
        size="live"
        variant={isPlaying ? 'secondary' : 'primary'}
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? t('beep.live.pause') : resumeLabel}
        onPress={isPlaying ? pauseSession : resumeSession}
        style={[styles.button, !isPlaying && accentStyle]}
      />
      <Button
        size="live"
        variant={isPlaying ? 'primary' : 'secondary'}
        icon="stop"
        label={t('beep.live.stop')}
        isBusy={isSaving}
        onPress={() => void confirmAndStop()}
        style={[styles.button, isPlaying && accentStyle]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
