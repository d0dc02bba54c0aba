import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '../../../components/Card';
import { LevelProgressBars } from '../../../components/LevelProgressBars';
import { MetricRow } from '../../../components/MetricRow';
import { StepperField } from '../../../components/StepperField';
import { getShuttleDurationS, type Protocol, type Stage } from '../../../domain/protocol';
import { useFormatter } from '../../../hooks/useFormatter';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface StartLevelCardProps {
  protocol: Protocol;
  /** The stage that `levelText` names, if there is one. */
  stage: Stage | undefined;
  goalLevel: number | null;
  levelText: string;
  onChangeText: (text: string) => void;
}

/** The start level of a rising practice, with how fast that level is. */
export function StartLevelCard({
  protocol,
  stage,
  goalLevel,
  levelText,
  onChangeText,
}: StartLevelCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const max = protocol.stages.length;
  return (
    <Card style={styles.card}>
      <LevelProgressBars
        protocol={protocol}
        score={stage ? { level: stage.level, shuttle: stage.shuttles } : null}
        goalLevel={goalLevel}
        height={56}
        fillColor={colors.rhythm}
      />
      <StepperField
        label={t('beep.rhythmSetup.startLevel')}
        hint={t('common.lane', { shuttleM: protocol.shuttleM })}
        value={levelText}
        onChangeText={onChangeText}
        range={{ min: 1, max }}
        error={stage ? undefined : t('beep.rhythmSetup.startLevelError', { max })}
      />
      {stage && (
        <>
          <Divider />
          <MetricRow
            metrics={[
              formatter.formatSpeed(stage.speedKmh),
              {
                value: formatter.formatNumber(getShuttleDurationS(protocol, stage.level), 1),
                label: t('beep.rhythmSetup.perShuttle'),
              },
              {
                value: formatter.formatNumber(stage.shuttles),
                label: t('beep.shuttles', { count: stage.shuttles }),
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
