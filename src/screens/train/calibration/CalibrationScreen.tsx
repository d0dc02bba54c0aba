import { StatusBar } from 'expo-status-bar';
import { use, useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasProgress, type CalibrationFlow } from '../../../domain/guide/calibrationFlow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormExit } from '../../../hooks/useFormExit';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import type { RootScreenProps } from '../../../navigation/routes';
import { getStackOptions } from '../../../navigation/stackOptions';
import { PALETTES } from '../../../theme/colors';
import { ColorSchemeContext } from '../../../theme/useColors';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { RunningStep } from './RunningStep';
import { SpeedsStep } from './SpeedsStep';
import { StartStep } from './StartStep';

export function CalibrationScreen({ navigation }: RootScreenProps<'Calibration'>): ReactElement {
  const { t } = useTranslation();
  const flow = useAppStore('calibration', (state) => state.flow);
  const closeCalibration = useAppStore('calibration', (state) => state.closeCalibration);
  const hasPrevious = useAppStore('userData', (state) => state.calibration !== null);
  const [chosenSpeedsKmh, setChosenSpeedsKmh] = useState<number[] | null>(null);

  // The stages are dark like every live screen, and so is the header above them.
  const systemScheme = use(ColorSchemeContext);
  const isInStage = flow !== null && flow.phase.type !== 'result';
  const colorScheme = isInStage ? 'dark' : systemScheme;
  useLayoutEffect(() => {
    const title = t('guide.calibration.title');
    navigation.setOptions({ ...getStackOptions(PALETTES[colorScheme]), title });
  }, [navigation, colorScheme, t]);

  const finishForm = useFormExit(flow !== null && hasProgress(flow), () => navigation.goBack(), {
    title: t('guide.calibration.leave.title'),
    message: t(`guide.calibration.leave.${hasPrevious ? 'messageWithPrevious' : 'message'}`),
    confirmLabel: t('guide.calibration.leave.confirm'),
    cancelLabel: t('common.cancel'),
  });
  useEffect(() => closeCalibration, [closeCalibration]);

  return (
    <ColorSchemeContext value={colorScheme}>
      {!flow && <SpeedsStep initialSpeedsKmh={chosenSpeedsKmh} onChosen={setChosenSpeedsKmh} />}
      {isInStage && <Stage flow={flow} />}
      {flow?.phase.type === 'result' && <ResultStep flow={flow} onSaved={finishForm} />}
    </ColorSchemeContext>
  );
}

function Stage({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { phase } = flow;
  useKeepAwake();
  return (
    <>
      <StatusBar style="light" />
      {phase.type === 'ready' ? (
        <StartStep flow={flow} wasInterrupted={phase.wasInterrupted} />
      ) : phase.type === 'review' ? (
        <ReviewStep flow={flow} sensorCadenceSpm={phase.sensorCadenceSpm} />
      ) : (
        <RunningStep flow={flow} />
      )}
    </>
  );
}
