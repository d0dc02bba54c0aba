import type { RunSession, TrackPoint } from '../../../../domain/session';

export function RunSummary(_props: { run: RunSession; track: TrackPoint[] }): null {
  return null;
}
