import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { CenteredContent } from '../../../components/CenteredContent';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeading } from '../../../components/Heading';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Footnote, Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { getSessionExactness } from '../../../domain/goal';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { describeGoalTarget } from '../../../i18n/goalTargetText';
import { getRhythmProtocol } from '../../../library/requirements';
import type { RootScreenProps } from '../../../navigation/routes';
import { ActivityBadge } from './ActivityBadge';
import { SoundCheck } from './SoundCheck';
import { useBeepStart } from './useBeepStart';

/** The confirmation before a Formal Test. Its one button states what the user confirms. */
export function TestSetupScreen({ navigation }: RootScreenProps<'TestSetup'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const startTest = useAppStore('beep', (state) => state.startTest);
  const { status, startBeeps } = useBeepStart();
  const protocol = getRhythmProtocol(goal);
  useScreenTitle(t('common.activity.formalTest'));

  if (getSessionExactness(goal, protocol) !== 'EXACT') {
    return <TestUnavailable onSetGoal={() => navigation.replace('GoalEditor')} />;
  }
  const footer = (
    <Button
      label={t('beep.testSetup.start')}
      isBusy={status === 'starting'}
      onPress={() => startBeeps(startTest)}
    />
  );
  return (
    <Screen footer={footer}>
      <Row>
        <ActivityBadge kind="formalTest" exactness="EXACT" />
      </Row>
      <PageHeading
        variant="heading"
        title={formatter.formatProtocolName(protocol)}
        subtitle={goal ? describeGoalTarget(goal, t, formatter) : undefined}
      />
      <Notice
        kind="warning"
        icon="heart"
        title={t('beep.testSetup.effortTitle')}
        message={t('beep.testSetup.effortMessage')}
      />
      <RowCard>
        <ListRow
          icon="swap-horizontal"
          tone="primary"
          title={t('beep.testSetup.laneTitle', { shuttleM: protocol.shuttleM })}
          subtitle={t('beep.testSetup.laneMessage')}
        />
        <ListRow
          icon="flame"
          tone="primary"
          title={t('beep.testSetup.warmUpTitle')}
          subtitle={t('beep.testSetup.warmUpMessage')}
        />
        <ListRow
          icon="stopwatch"
          tone="primary"
          title={t('beep.testSetup.rulesTitle')}
          subtitle={t('beep.testSetup.rulesMessage')}
        />
      </RowCard>
      <SoundCheck tone="primary" />
      <Footnote text={t('beep.testSetup.soundNote')} />
    </Screen>
  );
}

function TestUnavailable({ onSetGoal }: { onSetGoal: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <CenteredContent>
        <EmptyState
          illustration={<IconTile name="ribbon" tone="neutral" />}
          title={t('beep.testSetup.unavailableTitle')}
          message={t('beep.testSetup.unavailableMessage')}
          action={{ label: t('beep.testSetup.unavailableAction'), onPress: onSetGoal }}
        />
      </CenteredContent>
    </Screen>
  );
}
