export function RhythmSetupScreen(): null {
  return null;
}
