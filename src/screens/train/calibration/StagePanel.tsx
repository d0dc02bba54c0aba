import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { getCurrentStage, type CalibrationFlow } from '../../../domain/guide/calibrationFlow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

interface StagePanelProps {
  flow: CalibrationFlow;
  /** Tints the panel, so that the count can be told from the lead-in at a glance. */
  isHighlighted?: boolean;
  children: ReactNode;
}

/** The top of every stage: its position in the flow, and a panel for its main figure. */
export function StagePanel({ flow, isHighlighted, children }: StagePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const colors = useColors();
  const hasSoundFailed = useAppStore('calibration', (state) => state.hasSoundFailed);
  const position = { number: flow.stageIndex + 1, total: flow.stages.length };
  return (
    <>
      <Row isSpread>
        <Badge
          tone="rhythm"
          icon="footsteps"
          label={t('guide.calibration.stage.position', position)}
        />
        <Badge label={formatSpeed(getCurrentStage(flow).speedKmh).text} />
      </Row>
      <View
        style={[styles.panel, { backgroundColor: isHighlighted ? colors.rhythmTint : colors.card }]}
      >
        {children}
      </View>
      {hasSoundFailed && (
        <Notice
          kind="warning"
          title={t('guide.calibration.stage.soundFailedTitle')}
          message={t('guide.calibration.stage.soundFailedMessage')}
        />
      )}
    </>
  );
}

interface StageFigureProps {
  label: string;
  value: string;
  caption: string;
}

export function StageFigure({ label, value, caption }: StageFigureProps): ReactElement {
  return (
    <View accessible>
      <AppText variant="title" color="rhythm" align="center">
        {label}
      </AppText>
      <AppText variant="displayLarge" align="center">
        {value}
      </AppText>
      <AppText variant="bodyLarge" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.featured,
  },
});
