import { useNavigation } from '@react-navigation/native';

import type { Prescription } from '../../../domain/plan/workouts';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import type { RootNavigation } from '../../../navigation/routes';

/** Returns a function that starts a plan workout. A Formal Test opens its confirmation first. */
export function useStartPrescription(): (prescription: Prescription) => void {
  const navigation = useNavigation<RootNavigation>();
  const startWorkout = useStartWorkout();
  return ({ workout }) => {
    if (workout === null) navigation.navigate('TestSetup');
    else startWorkout({ workout, haptic: 'off', practiceId: null });
  };
}
