import { useNavigation } from '@react-navigation/native';

import type { RhythmWorkout, RunWorkout, SessionRequest } from '../domain/workout';
import type { RootNavigation } from '../navigation/routes';

/** Returns a function that starts a practice or a plan workout through its setup screen. */
export function useStartWorkout(): (request: SessionRequest<RunWorkout | RhythmWorkout>) => void {
  const navigation = useNavigation<RootNavigation>();
  return ({ workout, ...request }) => {
    if (workout.mode === 'beepRhythm' || workout.mode === 'rising') {
      navigation.navigate('RhythmSetup', { request: { ...request, workout } });
    } else {
      navigation.navigate('RunSetup', { request: { ...request, workout } });
    }
  };
}
