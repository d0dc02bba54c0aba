import type { Page } from '@playwright/test';

import type { Goal } from '../../src/domain/goal';
import type { Practice } from '../../src/domain/practice';
import type { Session } from '../../src/domain/session';

export async function storeGoal(page: Page, goal: Goal) {
  await page.evaluate(
    (record) => globalThis.turnline.stores.userData.getState().saveGoal(record),
    goal,
  );
}

export async function storePractice(page: Page, practice: Practice) {
  await page.evaluate(
    (record) => globalThis.turnline.stores.userData.getState().savePractice(record),
    practice,
  );
}

/** Stores `sessions`, built with dev/sample/records, as if they had been recorded. */
export async function storeSessions(page: Page, sessions: Session[]) {
  await page.evaluate(async (records) => {
    const { updateSession } = globalThis.turnline.stores.userData.getState();
    for (const session of records) await updateSession(session);
  }, sessions);
}
