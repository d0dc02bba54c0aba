import type { Page } from '@playwright/test';

import type { Goal } from '../../src/domain/goal';
import type { Session } from '../../src/domain/session';
import { openTab, pressControl } from './app';
import { storeGoal, storeSessions } from './records';

/** Stores `goal` and `sessions`, then opens Train. */
export async function seedPlan(page: Page, goal: Goal, sessions: Session[]) {
  await storeGoal(page, goal);
  await storeSessions(page, sessions);
  await openTab(page, 'Train');
}

export async function openPlan(page: Page) {
  await pressControl(page, /^Open your plan/);
}
