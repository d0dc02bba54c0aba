import type { SessionRecord } from './session';

export const CHECKPOINT_INTERVAL_MS = 5000;

/** A live session as it would be saved now, with the state that its store needs to resume it. */
export interface Checkpoint extends SessionRecord {
  /** JSON value. The store that wrote it validates it when it resumes. */
  resumeState: unknown;
}
