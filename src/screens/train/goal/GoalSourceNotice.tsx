import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { createProfileRequirement, hasProfileChanged, type Goal } from '../../../domain/goal';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { findProfile } from '../../../library/library';

/** Says when the library's profile has a new target, or is marked as outdated. */
export function GoalSourceNotice({ goal }: { goal: Goal }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { runWrite } = useWriteAction();
  const saveGoal = useAppStore('userData', (state) => state.saveGoal);
  const profile = goal.profileId === null ? null : findProfile(goal.profileId);

  if (profile && hasProfileChanged(goal, profile)) {
    const score = formatter.formatTarget(profile).text;
    const updatedGoal = { ...goal, ...createProfileRequirement(profile) };
    return (
      <Notice
        kind="warning"
        title={t('train.profileChanged.title')}
        message={t('train.profileChanged.message', { score })}
        action={{
          label: t('train.profileChanged.action'),
          onPress: () => runWrite(() => saveGoal(updatedGoal)),
        }}
      />
    );
  }
  if ((profile ?? goal.source)?.sourceStatus !== 'outdated') return null;
  return (
    <Notice
      kind="warning"
      title={t('train.outdatedSource.title')}
      message={t('train.outdatedSource.message')}
    />
  );
}
