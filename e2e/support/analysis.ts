import type { Page } from '@playwright/test';

import { DEFAULT_START_TIME_MS } from '../../dev/fakes/manualClock';
import type { Session } from '../../src/domain/session';

export function getDaysAgoMs(dayCount: number): number {
  return DEFAULT_START_TIME_MS - dayCount * 86_400_000;
}

/** Stores `sessions`, built with dev/sample/records, as if they had been recorded. */
export async function storeSessions(page: Page, sessions: Session[]) {
  await page.evaluate(async (records) => {
    const { updateSession } = globalThis.turnline.stores.userData.getState();
    for (const session of records) await updateSession(session);
  }, sessions);
}
