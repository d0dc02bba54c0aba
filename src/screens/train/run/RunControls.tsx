import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { useAppStore } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { spacing } from '../../../theme/tokens';

export function RunControls(): ReactElement {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const isCountdown = useAppStore('run', (state) => state.countdownS > 0);
  const isPaused = useAppStore('run', (state) => state.isPaused);
  const isSaving = useAppStore('recording', (state) => state.phase.status === 'saving');
  const setPaused = useAppStore('run', (state) => state.setPaused);
  const stopRun = useAppStore('run', (state) => state.stopRun);
  const cancelRun = useAppStore('run', (state) => state.cancelRun);

  // The run goes on behind the question, so that an accidental tap costs nothing.
  async function confirmAndStop(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('run.live.stopTitle'),
      message: t('run.live.stopMessage'),
      confirmLabel: t('run.live.stopConfirm'),
    });
    if (isConfirmed) await stopRun();
  }

  if (isCountdown) {
    const label = t('common.cancel');
    return (
      <Button label={label} size="live" variant="secondary" onPress={() => void cancelRun()} />
    );
  }
  return (
    <Row style={styles.row}>
      <Button
        label={t(isPaused ? 'run.live.resume' : 'run.live.pause')}
        icon={isPaused ? 'play' : 'pause'}
        size="live"
        variant={isPaused ? 'primary' : 'secondary'}
        isDisabled={isSaving}
        onPress={() => setPaused(!isPaused)}
        style={styles.button}
      />
      <Button
        label={t('run.live.stop')}
        icon="stop"
        size="live"
        variant={isPaused ? 'secondary' : 'primary'}
        isBusy={isSaving}
        onPress={() => void confirmAndStop()}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  button: { flexGrow: 1, minWidth: '46%' },
});
