import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HapticGuide } from '../../domain/workout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useGuideText } from '../../hooks/useGuideText';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { RowCard } from '../Card';
import { ToggleRow } from '../ListRow';
import { Row } from '../Row';
import { PocketLock } from './PocketLock';

interface HapticGuideCardProps {
  initialGuide: HapticGuide;
  /** Null in a countdown, a recovery or a pause. */
  targetSpeedKmh: number | null;
}

/** The haptic guide of a live session. It pulses only while it is mounted. */
export function HapticGuideCard({
  initialGuide,
  targetSpeedKmh,
}: HapticGuideCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCadence, formatSpeedRange } = useGuideText();
  const { mode, status, hasFailed, selectGuide, setEnabled, setTargetSpeed } = useAppStore(
    'hapticGuide',
    (state) => state,
  );
  const calibration = useAppStore('userData', (state) => state.calibration);
  const [isLocked, setIsLocked] = useState(false);

  // A layout effect, so that the first frame never shows the previous session's guide.
  useLayoutEffect(() => selectGuide(initialGuide), [selectGuide, initialGuide]);
  useEffect(() => setTargetSpeed(targetSpeedKmh), [setTargetSpeed, targetSpeedKmh]);
  useEffect(() => () => setTargetSpeed(null), [setTargetSpeed]);

  const isUnsupported = status.type === 'unsupported';
  const isOn = !isUnsupported && status.type !== 'off';
  const isUncovered = status.type === 'outsideCalibration' || status.type === 'uncalibrated';
  const title =
    status.type === 'pulsing'
      ? formatCadence(status.cadenceSpm)
      : t(`guide.status.${hasFailed ? 'failed' : status.type}`);
  const description = t(`guide.description.${mode}`);
  useAnnouncement(isUncovered ? title : null);

  return (
    <>
      <RowCard>
        <ToggleRow
          icon={isUncovered ? 'alert-circle' : 'pulse'}
          tone={isUncovered ? 'estimate' : isOn ? 'rhythm' : 'neutral'}
          title={title}
          subtitle={isUnsupported ? t('guide.unsupportedReason') : description}
          isOn={isOn}
          isDisabled={isUnsupported}
          onChange={setEnabled}
        />
        {isUncovered && (
          <ActionRow
            note={
              calibration
                ? t('guide.coveredRange', { range: formatSpeedRange(calibration.points) })
                : t('guide.calibrateLater')
            }
            label={t('guide.useQuick')}
            onPress={() => selectGuide('quick')}
          />
        )}
        {isOn && (
          <ActionRow
            note={t('guide.screenOn')}
            label={t('guide.lock.action')}
            onPress={() => setIsLocked(true)}
          />
        )}
      </RowCard>
      {isLocked && (
        <PocketLock
          statusText={title}
          description={description}
          onUnlock={() => setIsLocked(false)}
        />
      )}
    </>
  );
}

function ActionRow(props: { note: string; label: string; onPress: () => void }): ReactElement {
  return (
    <Row>
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {props.note}
      </AppText>
      <Button label={props.label} variant="plain" size="compact" onPress={props.onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexBasis: 80, paddingVertical: spacing.sm },
});
