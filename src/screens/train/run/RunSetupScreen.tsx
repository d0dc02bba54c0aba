import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HapticGuidePicker } from '../../../components/guide/HapticGuidePicker';
import { GroupLabel } from '../../../components/Heading';
import { Footnote } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import type { RunWorkout, SessionRequest } from '../../../domain/workout';
import { useAppStore } from '../../../hooks/useAppStore';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { RootScreenProps } from '../../../navigation/routes';
import type { GpsStatus } from '../../../stores/run/gpsMonitor';
import { GpsStatusCard } from './GpsStatusCard';
import { GPS_STYLES } from './gpsStyles';
import { WorkoutChoice } from './WorkoutChoice';

const OPEN_RUN_REQUEST: SessionRequest<RunWorkout> = {
  workout: { mode: 'open' },
  haptic: 'off',
  practiceId: null,
};

/** Shows the GPS status before a run. A requested workout starts by itself on a good fix. */
export function RunSetupScreen({ navigation, route }: RootScreenProps<'RunSetup'>): ReactElement {
  const { t } = useTranslation();
  const isRequested = route.params !== undefined;
  const [request, setRequest] = useState(route.params?.request ?? OPEN_RUN_REQUEST);
  const { workout } = request;
  const isFocused = useIsFocused();
  const gpsStatus = useAppStore('run', (state) => state.gpsStatus);
  const previewGps = useAppStore('run', (state) => state.previewGps);
  const startRun = useAppStore('run', (state) => state.startRun);
  useScreenTitle(t('common.activity.run'));

  const openLiveRun = useCallback(() => {
    startRun(request);
    navigation.replace('LiveRun');
  }, [navigation, request, startRun]);

  useEffect(() => (isFocused ? previewGps() : undefined), [isFocused, previewGps]);
  useEffect(() => {
    if (isRequested && isFocused && gpsStatus === 'good') openLiveRun();
  }, [isRequested, isFocused, gpsStatus, openLiveRun]);

  return (
    <Screen
      footer={<StartControls status={gpsStatus} isAutomatic={isRequested} onStart={openLiveRun} />}
    >
      <GpsStatusCard status={gpsStatus} />
      <GroupLabel title={t('run.setup.workout')} />
      <WorkoutChoice
        workout={workout}
        onChange={isRequested ? undefined : (next) => setRequest({ ...request, workout: next })}
      />
      {!isRequested && workout.mode !== 'open' && (
        <HapticGuidePicker
          value={request.haptic}
          onChange={(haptic) => setRequest({ ...request, haptic })}
          targetSpeedKmh={workout.targetSpeedKmh}
        />
      )}
      <Footnote text={t('run.setup.eligibility')} />
    </Screen>
  );
}

interface StartControlsProps {
  status: GpsStatus;
  isAutomatic: boolean;
  onStart: () => void;
}

function StartControls({ status, isAutomatic, onStart }: StartControlsProps): ReactElement {
  const { t } = useTranslation();
  const requestLocationAccess = useAppStore('run', (state) => state.requestLocationAccess);
  // App Review requires an explanation to lead to the system prompt, where the user can decline.
  if (status === 'undetermined') {
    return <Button label={t('run.setup.continue')} onPress={() => void requestLocationAccess()} />;
  }
  if (status === 'good') {
    return <Button label={t('run.setup.start')} icon="play" onPress={onStart} />;
  }
  if (GPS_STYLES[status].isTimeOnly) {
    return <Button label={t('run.setup.startTimeOnly')} onPress={onStart} />;
  }
  return (
    <>
      {isAutomatic && (
        <AppText color="textSecondary" align="center">
          {t('run.setup.autoStart')}
        </AppText>
      )}
      <Button label={t('run.setup.startAnyway')} variant="secondary" onPress={onStart} />
    </>
  );
}
