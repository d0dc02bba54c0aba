import type { SessionKind } from '../domain/session';
import type { Tone } from '../theme/colors';
import type { IconName } from './Icon';

export type EvidenceKind = SessionKind | 'estimate';

/** Each kind of evidence has one tone and icon everywhere. Its text is `common.evidence.<kind>`. */
export const EVIDENCE_STYLES: Record<EvidenceKind, { tone: Tone; icon: IconName }> = {
  formalTest: { tone: 'primary', icon: 'ribbon' },
  run: { tone: 'run', icon: 'walk' },
  beepRhythm: { tone: 'rhythm', icon: 'musical-notes' },
  estimate: { tone: 'estimate', icon: 'analytics' },
};
