export function AnalysisScreen(): null {
  return null;
}
