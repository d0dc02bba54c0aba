import type { Goal } from '../../src/domain/goal';
import { createPlan, type ActivePlan } from '../../src/domain/plan/plan';
import type { Session } from '../../src/domain/session';
import { getProtocol } from '../../src/library/library';
import { getDate } from '../sample/planScenarios';

/** Returns the plan as it is on `day`, which must not be after the due date of `goal`. */
export function createActivePlan(goal: Goal, history: Session[], day = 0): ActivePlan {
  const plan = createPlan(goal, getProtocol(goal.rhythmProtocolId), history, getDate(day));
  if (plan.phase === 'datePassed') throw new RangeError(`day ${day} is after ${goal.dueDate}`);
  return plan;
}
