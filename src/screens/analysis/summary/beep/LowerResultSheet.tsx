import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Icon, type IconName } from '../../../../components/Icon';
import { Footnote } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { Touchable } from '../../../../components/Touchable';
import { lowerTestResult } from '../../../../domain/beep/testResult';
import type { Protocol } from '../../../../domain/protocol';
import { countShuttles, findScoreForShuttleCount, type Score } from '../../../../domain/score';
import { getReachedScore, type TestSession } from '../../../../domain/session';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useAppStore } from '../../../../hooks/useAppStore';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useWriteAction } from '../../../../hooks/useWriteAction';
import { radius, spacing } from '../../../../theme/tokens';
import { useColors } from '../../../../theme/useColors';
import { ScoreFigure } from './ScoreFigure';

interface LowerResultSheetProps {
  test: TestSession;
  protocol: Protocol;
  onClose: () => void;
}

/** Steps back from the recorded result. It cannot step past that result. */
export function LowerResultSheet({ test, protocol, onClose }: LowerResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const updateSession = useAppStore('userData', (state) => state.updateSession);
  const { runWrite, isWriting } = useWriteAction();
  const recordedScore = getReachedScore(test);
  const recordedCount = countShuttles(protocol, recordedScore);
  const [count, setCount] = useState(recordedCount);
  const score = findScoreForShuttleCount(protocol, count) ?? recordedScore;
  const isLower = count < recordedCount;
  const formatScore = (value: Score): string =>
    formatter.formatScore(protocol, value, test.notation).text;
  useAnnouncement(formatter.formatLevelShuttle(score));

  async function saveResult(): Promise<void> {
    await updateSession(lowerTestResult(test, protocol, score));
    onClose();
  }

  return (
    <Sheet title={t('beep.testSummary.lowerSheetTitle')} onClose={onClose}>
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <StepButton
            label={t('beep.testSummary.previousShuttle')}
            icon="remove"
            isDisabled={count === 1}
            onPress={() => setCount(count - 1)}
          />
          <ScoreFigure protocol={protocol} score={score} notation={test.notation} />
          <StepButton
            label={t('beep.testSummary.nextShuttle')}
            icon="add"
            isDisabled={!isLower}
            onPress={() => setCount(count + 1)}
          />
        </View>
        <Button
          label={t('beep.testSummary.previousLevel')}
          variant="plain"
          size="compact"
          icon="play-back"
          isDisabled={score.level === 1}
          onPress={() => setCount(count - score.shuttle)}
        />
      </Card>
      <Footnote text={t('beep.testSummary.lowerNote', { score: formatScore(recordedScore) })} />
      <Button
        label={
          isLower
            ? t('beep.testSummary.lowerConfirm', { score: formatScore(score) })
            : t('beep.testSummary.lowerHint')
        }
        isDisabled={!isLower}
        isBusy={isWriting}
        onPress={() => runWrite(saveResult)}
      />
    </Sheet>
  );
}

interface StepButtonProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ label, icon, isDisabled, onPress }: StepButtonProps): ReactElement {
  const fill = { backgroundColor: useColors().inset };
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.step, fill, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  step: { height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  disabled: { opacity: 0.4 },
});
