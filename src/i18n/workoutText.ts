import type { TFunction } from 'i18next';

import { formatDuration } from '../domain/duration';
import { findStageForSpeed } from '../domain/protocol';
import type { RhythmWorkout, RunWorkout } from '../domain/workout';
import { getProtocol } from '../library/library';
import type { Formatter } from './formatter';

/** Returns one line that says what `workout` asks for, such as "6 × 1:00 at 5:00 min/km". */
export function describeWorkout(
  workout: RunWorkout | RhythmWorkout,
  t: TFunction,
  formatter: Formatter,
): string {
  switch (workout.mode) {
    case 'open':
      return t('common.workout.open');
    case 'rising':
      return t('common.workout.rising', { level: workout.startLevel });
    case 'steady':
      return t('common.workout.steady', {
        duration: formatDuration(workout.workS),
        pace: formatter.formatPace(workout.targetSpeedKmh).text,
      });
    case 'intervals':
      return t('common.workout.intervals', {
        repeats: workout.repeats,
        duration: formatDuration(workout.workS),
        pace: formatter.formatPace(workout.targetSpeedKmh).text,
      });
    case 'beepRhythm':
      return t('common.workout.beepRhythm', {
        repeats: workout.repeats,
        duration: formatDuration(workout.workS),
        level:
          findStageForSpeed(getProtocol(workout.protocolId), workout.targetSpeedKmh)?.level ?? 1,
      });
  }
}
