import { EVIDENCE_STYLES } from '../../../components/evidence';
import type { IconName } from '../../../components/Icon';
import type { WorkoutType } from '../../../domain/plan/workouts';
import type { Tone } from '../../../theme/colors';

/** A workout has the tone of the session that it records. */
export const WORKOUT_STYLES: Record<WorkoutType, { tone: Tone; icon: IconName }> = {
  easyRun: EVIDENCE_STYLES.run,
  intervals: { ...EVIDENCE_STYLES.run, icon: 'repeat' },
  sixMinuteRun: { ...EVIDENCE_STYLES.run, icon: 'stopwatch' },
  beepRhythm: EVIDENCE_STYLES.beepRhythm,
  formalTest: EVIDENCE_STYLES.formalTest,
};
