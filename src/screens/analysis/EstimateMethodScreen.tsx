export function EstimateMethodScreen(): null {
  return null;
}
