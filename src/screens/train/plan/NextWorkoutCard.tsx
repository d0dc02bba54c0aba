export function NextWorkoutCard(): null {
  return null;
}
