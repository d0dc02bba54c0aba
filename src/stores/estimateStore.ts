import { createStore, type StoreApi } from 'zustand';

import { listEstimateCandidates } from '../database/eligibleRuns';
import { deleteEstimate, findEstimate, saveEstimate } from '../database/estimates';
import { listGoals } from '../database/goals';
import type { SqlConnection } from '../database/sqlConnection';
import {
  resolveEstimate,
  selectEstimateBasis,
  type EstimateBasis,
  type EstimateResult,
} from '../domain/estimate';
import type { Goal } from '../domain/goal';
import { getProtocol } from '../library/library';
import { reportError } from '../services/reportError';
import type { Services } from '../services/services';
import type { StoreDependencies } from './storeDependencies';

interface EstimateState {
  /** The result for the active goal. Null before the first computation and after a failed one. */
  result: EstimateResult | null;
  hasError: boolean;
  /** Runs at launch, after every commit and on return to the foreground. Never rejects. */
  recomputeEstimates(): Promise<void>;
}

export type EstimateStore = StoreApi<EstimateState>;

type Dependencies = Pick<StoreDependencies, 'database' | 'userData'> & {
  services: Pick<Services, 'appState' | 'clock' | 'createId'>;
};

export function createEstimateStore({ services, database, userData }: Dependencies): EstimateStore {
  /** Brings the row of `goal` up to date. An unchanged estimate is not written again. */
  async function storeEstimate(
    connection: SqlConnection,
    goal: Goal,
    basis: EstimateBasis | null,
  ): Promise<void> {
    const result = resolveEstimate(goal, basis, getProtocol);
    const stored = await findEstimate(connection, goal.id);
    if (result.status !== 'estimated') {
      if (stored) await deleteEstimate(connection, goal.id);
      return;
    }
    const basedOnSessionIds = result.basis.runs.map((run) => run.id);
    const isUnchanged =
      stored?.estimatedLevel === result.estimatedLevel &&
      stored.basedOnSessionIds.join() === basedOnSessionIds.join();
    if (isUnchanged) return;
    await saveEstimate(connection, {
      id: services.createId(),
      goalId: goal.id,
      basedOnSessionIds,
      estimatedLevel: result.estimatedLevel,
      confidence: result.confidence,
      computedAt: services.clock.getWallTimeMs(),
    });
  }

  /** Returns the result for the active goal, and stores the estimate of every goal. */
  async function computeEstimates(connection: SqlConnection): Promise<EstimateResult> {
    const nowMs = services.clock.getWallTimeMs();
    const goals = await listGoals(connection);
    const basis = selectEstimateBasis(await listEstimateCandidates(connection, nowMs), nowMs);
    try {
      for (const goal of goals) await storeEstimate(connection, goal, basis);
    } catch (error) {
      // The result is still correct on a full disk, and the next computation writes the rows.
      reportError('Storing the estimates failed', error);
    }
    return resolveEstimate(goals.find((goal) => goal.active) ?? null, basis, getProtocol);
  }

  const store = createStore<EstimateState>((set) => ({
    result: null,
    hasError: false,
    async recomputeEstimates() {
      try {
        set({ result: await database.execute(computeEstimates), hasError: false });
      } catch (error) {
        reportError('Computing the estimate failed', error);
        set({ result: null, hasError: true });
      }
    },
  }));

  const { recomputeEstimates } = store.getState();
  userData.subscribe(() => void recomputeEstimates());
  services.appState.subscribe((isForeground) => {
    if (isForeground) void recomputeEstimates();
  });
  void recomputeEstimates();
  return store;
}
