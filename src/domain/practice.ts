import { z } from 'zod';

import { timestampSchema } from './calendar';
import { hapticGuideSchema, practiceWorkoutSchema } from './workout';

export const MAX_PRACTICE_NAME_LENGTH = 60;

export const practiceSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1).max(MAX_PRACTICE_NAME_LENGTH),
  sourceProfileId: z.string().nullable(),
  workout: practiceWorkoutSchema,
  haptic: hapticGuideSchema,
  createdAt: timestampSchema,
});
export type Practice = z.infer<typeof practiceSchema>;
