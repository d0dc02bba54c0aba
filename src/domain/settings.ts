import { z } from 'zod';

import { unitSystemSchema, type UnitSystem } from './units';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

const hapticStrengthSchema = z.enum(['light', 'medium', 'strong']);
export type HapticStrength = z.infer<typeof hapticStrengthSchema>;

/** A missing or invalid field takes its default and leaves the other fields as they are. */
function createSettingsSchema(defaultUnits: UnitSystem): z.ZodType<Settings> {
  return z.object({
    units: unitSystemSchema.catch(defaultUnits),
    language: z.enum(['system', ...LANGUAGES]).catch('system'),
    hapticStrength: hapticStrengthSchema.catch('strong'),
    hapticSupport: z.enum(['unknown', 'confirmed', 'unsupported']).catch('unknown'),
    beepsEnabled: z.boolean().catch(true),
    spokenLevelsEnabled: z.boolean().catch(true),
    volume: z.number().min(0.25).max(1).catch(1),
  });
}

export interface Settings {
  units: UnitSystem;
  language: 'system' | Language;
  hapticStrength: HapticStrength;
  /** The user's answer to a test pulse; expo-haptics cannot report support. */
  hapticSupport: 'unknown' | 'confirmed' | 'unsupported';
  /** Applies to practice only: a Formal Test always sounds. */
  beepsEnabled: boolean;
  spokenLevelsEnabled: boolean;
  /** Player gain, from 0.25 to 1. */
  volume: number;
}

export function parseSettings(storedValue: unknown, defaultUnits: UnitSystem): Settings {
  const schema = createSettingsSchema(defaultUnits);
  return schema.safeParse(storedValue).data ?? schema.parse({});
}
