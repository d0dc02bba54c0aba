import type { Goal } from '../../src/domain/goal';
import type { Session } from '../../src/domain/session';
import { openTab, renderApp, type RenderedApp } from './renderApp';

/** Renders the app on Train, with `goal` and `sessions` stored. */
export async function renderPlanApp(goal: Goal, sessions: Session[] = []): Promise<RenderedApp> {
  const app = await renderApp({
    async seed({ userData }) {
      await userData.getState().saveGoal(goal);
      for (const session of sessions) await userData.getState().updateSession(session);
    },
  });
  await openTab('Train');
  return app;
}
