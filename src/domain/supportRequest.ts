import { z } from 'zod';

export const SUPPORT_CATEGORIES = ['question', 'bug', 'suggestion', 'profileRequest'] as const;
export const MAX_SUPPORT_MESSAGE_LENGTH = 5000;

export const supportRequestSchema = z.object({
  category: z.enum(SUPPORT_CATEGORIES),
  message: z.string().trim().min(1).max(MAX_SUPPORT_MESSAGE_LENGTH),
  includesAppDetails: z.boolean(),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;
