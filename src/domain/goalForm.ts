import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from './calendar';
import type { Goal, Requirement } from './goal';
import type { Protocol } from './protocol';
import { parseTargetInput } from './targetInput';

const inputSchema = z.object({
  level: z.string(),
  shuttle: z.string(),
  laps: z.string(),
  stages: z.string(),
  dueDate: calendarDateSchema.nullable(),
});
export type GoalFormInput = z.infer<typeof inputSchema>;
export type GoalFormOutput = Requirement & Pick<Goal, 'dueDate'>;

interface GoalFormContext {
  requirement: Requirement;
  protocol: Protocol;
  today: CalendarDate;
  /** The stored date of the goal being edited. It stays valid after it has passed. */
  storedDueDate: CalendarDate | null;
}

export function createGoalFormSchema({
  requirement,
  protocol,
  today,
  storedDueDate,
}: GoalFormContext): z.ZodType<GoalFormOutput, GoalFormInput> {
  return inputSchema.transform(({ dueDate, ...input }, refinement): GoalFormOutput => {
    if (dueDate !== null && dueDate < today && dueDate !== storedDueDate) {
      refinement.addIssue({ code: 'custom', path: ['dueDate'] });
    }
    const target = parseTargetInput(protocol, requirement.notation, input);
    if (typeof target === 'string') {
      refinement.addIssue({ code: 'custom', path: [target] });
      return z.NEVER;
    }
    return { ...requirement, targetLevel: target.level, targetShuttle: target.shuttle, dueDate };
  });
}
