export function TrainScreen(): null {
  return null;
}
