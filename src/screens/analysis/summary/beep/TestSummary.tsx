import type { TestSession } from '../../../../domain/session';

export function TestSummary(_props: { test: TestSession }): null {
  return null;
}
