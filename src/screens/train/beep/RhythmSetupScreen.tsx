import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { EmptyState } from '../../../components/EmptyState';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { HapticGuidePicker } from '../../../components/guide/HapticGuidePicker';
import { PageHeading } from '../../../components/Heading';
import { IconTile } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { createRisingWorkout } from '../../../domain/beep/beepSession';
import { parseDecimal } from '../../../domain/decimal';
import { getSessionExactness } from '../../../domain/goal';
import type { HapticGuide, RhythmWorkout, SessionRequest } from '../../../domain/workout';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { describeWorkout } from '../../../i18n/workoutText';
import { getProtocol } from '../../../library/library';
import { getRhythmProtocol } from '../../../library/requirements';
import type { RootScreenProps } from '../../../navigation/routes';
import { ActivityBadge } from './ActivityBadge';
import { SoundCheck } from './SoundCheck';
import { StartLevelCard } from './StartLevelCard';
import { useBeepStart } from './useBeepStart';

export function RhythmSetupScreen({ route }: RootScreenProps<'RhythmSetup'>): ReactElement {
  const { t } = useTranslation();
  useScreenTitle(t('common.activity.beepRhythm'));
  return route.params ? <RequestedRhythm request={route.params.request} /> : <RisingRhythmForm />;
}

/** A saved practice or plan workout starts by itself. This shows while its audio is rendered. */
function RequestedRhythm({ request }: { request: SessionRequest<RhythmWorkout> }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const startRhythm = useAppStore('beep', (state) => state.startRhythm);
  const { status, startBeeps } = useBeepStart();
  const startPractice = (): void => startBeeps(() => startRhythm(request));
  const startOnMount = useEffectEvent(startPractice);
  useEffect(() => startOnMount(), []);

  const footer = (
    <Button
      label={t(status === 'failed' ? 'common.retry' : 'beep.preparing')}
      isBusy={status !== 'failed'}
      onPress={startPractice}
    />
  );
  return (
    <Screen footer={footer}>
      <CenteredContent>
        <EmptyState
          illustration={<IconTile name={EVIDENCE_STYLES.beepRhythm.icon} tone="rhythm" />}
          title={describeWorkout(request.workout, t, formatter)}
          message={formatter.formatProtocolName(getProtocol(request.workout.protocolId))}
        />
      </CenteredContent>
    </Screen>
  );
}

function RisingRhythmForm(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const beepsEnabled = useAppStore('settings', (state) => state.settings.beepsEnabled);
  const startRhythm = useAppStore('beep', (state) => state.startRhythm);
  const { status, startBeeps } = useBeepStart();
  const [levelText, setLevelText] = useState('1');
  const [haptic, setHaptic] = useState<HapticGuide>('off');
  const protocol = getRhythmProtocol(goal);
  const exactness = getSessionExactness(goal, protocol);
  const stage = protocol.stages.find(({ level }) => level === parseDecimal(levelText));

  function startPractice(): void {
    if (!stage) return;
    const workout = createRisingWorkout(goal, protocol, stage.level);
    startBeeps(() => startRhythm({ workout, haptic, practiceId: null }));
  }

  const footer = (
    <Button
      label={t(stage ? 'beep.rhythmSetup.start' : 'beep.rhythmSetup.chooseLevel')}
      isBusy={status === 'starting'}
      isDisabled={!stage}
      onPress={startPractice}
    />
  );
  return (
    <Screen footer={footer}>
      <Row>
        <ActivityBadge kind="beepRhythm" exactness={exactness} />
      </Row>
      <PageHeading
        variant="heading"
        title={formatter.formatProtocolName(protocol)}
        subtitle={t('beep.rhythmSetup.intro')}
      />
      <StartLevelCard
        protocol={protocol}
        stage={stage}
        goalLevel={goal?.targetLevel ?? null}
        levelText={levelText}
        onChangeText={setLevelText}
      />
      {exactness === 'GENERAL' && (
        <Notice kind="warning" title={t('beep.generalTitle')} message={t('beep.generalMessage')} />
      )}
      {beepsEnabled ? (
        <SoundCheck tone="rhythm" />
      ) : (
        <Notice
          kind="info"
          icon="volume-mute"
          title={t('beep.rhythmSetup.mutedTitle')}
          message={t('beep.rhythmSetup.mutedMessage')}
        />
      )}
      <HapticGuidePicker value={haptic} onChange={setHaptic} targetSpeedKmh={stage?.speedKmh} />
    </Screen>
  );
}
