import type { Page } from '@playwright/test';

import type { Goal } from '../../src/domain/goal';
import type { Session } from '../../src/domain/session';
import { openTab, press } from './app';

/** Stores `goal` and `sessions`, then opens Train. */
export async function seedPlan(page: Page, goal: Goal, sessions: Session[]) {
  await page.evaluate(
    async (records) => {
      const userData = globalThis.turnline.stores.userData.getState();
      await userData.saveGoal(records.goal);
      for (const session of records.sessions) await userData.updateSession(session);
    },
    { goal, sessions },
  );
  await openTab(page, 'Train');
}

export async function openPlan(page: Page) {
  await press(page, /^Open your plan/);
}
