import { useTranslation } from 'react-i18next';

import { getSessionExactness } from '../../../domain/goal';
import type { Practice } from '../../../domain/practice';
import type { PracticeFormContext, PracticeFormInput } from '../../../domain/practiceForm';
import { createPrefilledWorkout, REPEAT_DEFAULTS } from '../../../domain/prefill';
import { convertSpeedFromKmh } from '../../../domain/units';
import type { PracticeWorkout } from '../../../domain/workout';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { getProtocol } from '../../../library/library';
import { createStandardRequirement, findProfileRequirement } from '../../../library/requirements';

interface PracticeDefaults {
  context: PracticeFormContext;
  initialInput: PracticeFormInput;
  getSuggestedInput(mode: PracticeWorkout['mode']): PracticeFormInput;
  sourceProfileId: string | null;
  /** Says where the prefilled values come from. */
  sourceText: string | undefined;
}

/** Returns what the builder starts from: `practice`, or else `profileId`, or else the goal. */
export function usePracticeDefaults(
  practice: Practice | undefined,
  profileId: string | undefined,
): PracticeDefaults {
  const { t } = useTranslation();
  const { formatInput, formatTarget, units } = useFormatter();
  const activeGoal = useAppStore('userData', (state) => state.activeGoal);
  const requirement =
    findProfileRequirement(practice?.sourceProfileId ?? profileId) ??
    activeGoal ??
    createStandardRequirement(null);
  const protocol = getProtocol(requirement.rhythmProtocolId);
  const rhythm = practice?.workout.mode === 'beepRhythm' ? practice.workout : null;

  function convertToInput(workout: PracticeWorkout): Omit<PracticeFormInput, 'name' | 'haptic'> {
    // A steady workout has no repeats; the form holds these for a change of mode.
    const { recoveryS, repeats } = { ...REPEAT_DEFAULTS, ...workout };
    return {
      mode: workout.mode,
      speed: formatInput(convertSpeedFromKmh(workout.targetSpeedKmh, units)),
      workS: formatInput(workout.workS),
      recoveryS: formatInput(recoveryS),
      repeats: formatInput(repeats),
    };
  }

  function getSuggestedInput(mode: PracticeWorkout['mode']): PracticeFormInput {
    return {
      ...convertToInput(createPrefilledWorkout(requirement, protocol, mode)),
      name: t(`practice.defaultName.${mode}`, { level: requirement.targetLevel }),
      haptic: 'off',
    };
  }

  const initialWorkout =
    practice?.workout ?? createPrefilledWorkout(requirement, protocol, 'steady');
  const score = formatTarget(requirement).text;
  const title = practice ? undefined : requirement.source?.title;
  return {
    context: {
      units,
      protocol: rhythm ? getProtocol(rhythm.protocolId) : protocol,
      exactness: rhythm?.exactness ?? getSessionExactness(requirement, protocol),
      notation: rhythm?.notation ?? requirement.notation,
      initialSpeedKmh: initialWorkout.targetSpeedKmh,
    },
    initialInput: practice
      ? { ...convertToInput(practice.workout), name: practice.name, haptic: practice.haptic }
      : getSuggestedInput('intervals'),
    getSuggestedInput,
    sourceProfileId: practice ? practice.sourceProfileId : requirement.profileId,
    sourceText: title && t('practice.source', { title, score }),
  };
}
