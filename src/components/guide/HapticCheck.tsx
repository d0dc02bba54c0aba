import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Settings } from '../../domain/settings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useSettings } from '../../hooks/useSettings';
import { reportError } from '../../services/reportError';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Row } from '../Row';

const APPEARANCES = {
  unknown: { icon: 'pulse', tone: 'rhythm' },
  asking: { icon: 'pulse', tone: 'rhythm' },
  confirmed: { icon: 'checkmark-circle', tone: 'run' },
  unsupported: { icon: 'alert-circle', tone: 'estimate' },
} as const;

/** Plays test pulses and stores whether the user felt them: the platform cannot report that. */
export function HapticCheck(): ReactElement {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const playTestPulses = useAppStore('hapticGuide', (state) => state.playTestPulses);
  const [isAsking, setIsAsking] = useState(false);
  const checkState = isAsking ? 'asking' : settings.hapticSupport;
  useAnnouncement(isAsking ? t('guide.check.asking.title') : null);

  function saveAnswer(answer: Settings['hapticSupport']): void {
    setIsAsking(false);
    changeSettings({ hapticSupport: answer });
  }

  function startCheck(): void {
    setIsAsking(true);
    playTestPulses().catch((error: unknown) => {
      reportError('Test pulse failed', error);
      saveAnswer('unsupported');
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        {...APPEARANCES[checkState]}
        title={t(`guide.check.${checkState}.title`)}
        subtitle={t(`guide.check.${checkState}.message`)}
      />
      {isAsking ? (
        <Row>
          <Button
            label={t('guide.check.no')}
            variant="secondary"
            style={styles.answer}
            onPress={() => saveAnswer('unsupported')}
          />
          <Button
            label={t('guide.check.yes')}
            style={styles.answer}
            onPress={() => saveAnswer('confirmed')}
          />
        </Row>
      ) : (
        <Button label={t('guide.check.play')} variant="secondary" onPress={startCheck} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: 0 },
  answer: { flexGrow: 1 },
});
