export function CalibrationScreen(): null {
  return null;
}
