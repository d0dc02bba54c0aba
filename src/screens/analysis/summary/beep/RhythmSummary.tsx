import type { RhythmSession } from '../../../../domain/session';

export function RhythmSummary(_props: { rhythm: RhythmSession }): null {
  return null;
}
