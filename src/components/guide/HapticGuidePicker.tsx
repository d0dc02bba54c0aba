import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getGuideStatus } from '../../domain/guide/guideStatus';
import { hapticGuideSchema, type HapticGuide } from '../../domain/workout';
import { useAppStore } from '../../hooks/useAppStore';
import { useGuideText } from '../../hooks/useGuideText';
import { joinFacts } from '../../i18n/joinFacts';
import type { RootNavigation } from '../../navigation/routes';
import { GroupLabel } from '../Heading';
import { Footnote, Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';
import { HapticCheck } from './HapticCheck';

interface HapticGuidePickerProps {
  value: HapticGuide;
  onChange: (guide: HapticGuide) => void;
  /** Previews the cadence at this speed, or warns that the calibration does not cover it. */
  targetSpeedKmh?: number | null;
}

/** Chooses the guide of a session. Personal without a calibration opens the calibration first. */
export function HapticGuidePicker({
  value,
  onChange,
  targetSpeedKmh = null,
}: HapticGuidePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatCadence, formatSpeedRange } = useGuideText();
  const calibration = useAppStore('userData', (state) => state.calibration);
  const hapticSupport = useAppStore('settings', (state) => state.settings.hapticSupport);
  const isAwaitingCalibrationRef = useRef(false);

  useEffect(() => {
    if (!calibration || !isAwaitingCalibrationRef.current) return;
    isAwaitingCalibrationRef.current = false;
    onChange('personal');
  }, [calibration, onChange]);

  const openCalibration = (): void => navigation.navigate('Calibration');

  function selectGuide(guide: HapticGuide): void {
    isAwaitingCalibrationRef.current = guide === 'personal' && !calibration;
    if (isAwaitingCalibrationRef.current) openCalibration();
    else onChange(guide);
  }

  const points = calibration?.points ?? [];
  const status = getGuideStatus({ guide: value, targetSpeedKmh, points, hapticSupport });
  const isUnsupported = status.type === 'unsupported';
  const guide = isUnsupported ? 'off' : value;
  const range = calibration ? formatSpeedRange(calibration.points) : '';

  return (
    <>
      <GroupLabel title={t('guide.picker.title')} />
      <SegmentedControl
        label={t('guide.picker.title')}
        options={hapticGuideSchema.options.map((option) => ({
          value: option,
          label: t(`guide.picker.${option}`),
          isDisabled: isUnsupported && option !== 'off',
        }))}
        value={guide}
        onChange={selectGuide}
      />
      {(status.type === 'pulsing' || status.type === 'noTarget') && guide !== 'off' && (
        <Footnote
          text={`${joinFacts([
            status.type === 'pulsing' && formatCadence(status.cadenceSpm),
            t(`guide.picker.explanation.${guide}`, { range }),
          ])} ${t('guide.screenOn')}`}
        />
      )}
      {(status.type === 'outsideCalibration' || status.type === 'uncalibrated') && (
        <Notice
          kind="warning"
          title={t(`guide.status.${status.type}`)}
          message={t(`guide.picker.${status.type}`, { range })}
          action={{ label: t('guide.picker.calibrate'), onPress: openCalibration }}
        />
      )}
      {(isUnsupported || (hapticSupport === 'unknown' && guide !== 'off')) && <HapticCheck />}
    </>
  );
}
