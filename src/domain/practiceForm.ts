import { z } from 'zod';

import { parseDecimal } from './decimal';
import { MAX_PRACTICE_NAME_LENGTH, type Practice } from './practice';
import { findStageForSpeed, type Exactness, type Protocol } from './protocol';
import type { Notation } from './score';
import { convertSpeedFromKmh, convertSpeedToKmh, type UnitSystem } from './units';
import {
  hapticGuideSchema,
  PHASE_RANGE_S,
  REPEAT_RANGE,
  SPEED_RANGE_KMH,
  speedSchema,
  type PracticeWorkout,
} from './workout';

/** The message of each validation issue. The screen translates it. */
type PracticeFormError =
  'nameMissing' | 'nameTooLong' | 'speed' | 'speedBelowLevelOne' | 'duration' | 'repeats';

export interface PracticeFormContext {
  units: UnitSystem;
  /** The protocol of a Beep Rhythm practice, with its labels. */
  protocol: Protocol;
  exactness: Exactness;
  notation: Notation;
  /** The stored or suggested steady speed, which the form shows rounded. */
  initialSpeedKmh: number;
}

const inputSchema = z.object({
  name: z.string(),
  mode: z.enum(['steady', 'intervals', 'beepRhythm']),
  speed: z.string(),
  workS: z.string(),
  recoveryS: z.string(),
  repeats: z.string(),
  haptic: hapticGuideSchema,
});
export type PracticeFormInput = z.infer<typeof inputSchema>;
export type PracticeFormOutput = Pick<Practice, 'name' | 'workout' | 'haptic'>;

/** Returns the valid speeds in km/h or mph, rounded inwards to one decimal. */
export function getSpeedRange(units: UnitSystem): { min: number; max: number } {
  return {
    min: Math.ceil(convertSpeedFromKmh(SPEED_RANGE_KMH.min, units) * 10) / 10,
    max: Math.floor(convertSpeedFromKmh(SPEED_RANGE_KMH.max, units) * 10) / 10,
  };
}

/**
 * Returns the typed speed in km/h, or null when it is invalid. Text that is the rounded form of a
 * level's speed or the initial speed gives that speed: 5.9 mph is level 3 (9.5 km/h), not 9.495.
 */
export function parseSpeedKmh(text: string, context: PracticeFormContext): number | null {
  const speed = parseDecimal(text);
  if (speed === null) return null;
  const levelSpeedsKmh = context.protocol.stages.map((stage) => stage.speedKmh);
  const speedKmh =
    [...levelSpeedsKmh, context.initialSpeedKmh].find(
      (knownKmh) => Number(convertSpeedFromKmh(knownKmh, context.units).toFixed(2)) === speed,
    ) ?? convertSpeedToKmh(speed, context.units);
  return speedSchema.safeParse(speedKmh).data ?? null;
}

export function createPracticeFormSchema(
  context: PracticeFormContext,
): z.ZodType<PracticeFormOutput, PracticeFormInput> {
  const { protocol, exactness, notation } = context;
  return inputSchema.transform((input, refinement): PracticeFormOutput => {
    function addIssue(field: keyof PracticeFormInput, message: PracticeFormError): never {
      refinement.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    function parseInteger(field: 'workS' | 'recoveryS' | 'repeats'): number {
      const { min, max } = field === 'repeats' ? REPEAT_RANGE : PHASE_RANGE_S;
      const value = z.int().min(min).max(max).safeParse(parseDecimal(input[field])).data;
      return value ?? addIssue(field, field === 'repeats' ? 'repeats' : 'duration');
    }

    function parseSpeed(): number {
      const speedKmh = parseSpeedKmh(input.speed, context);
      if (speedKmh === null) return addIssue('speed', 'speed');
      const hasNoLevel = input.mode === 'beepRhythm' && !findStageForSpeed(protocol, speedKmh);
      return hasNoLevel ? addIssue('speed', 'speedBelowLevelOne') : speedKmh;
    }

    function parseWorkout(): PracticeWorkout {
      const { mode } = input;
      const steady = { targetSpeedKmh: parseSpeed(), workS: parseInteger('workS') };
      if (mode === 'steady') return { mode, ...steady };
      const repeated = {
        ...steady,
        recoveryS: parseInteger('recoveryS'),
        repeats: parseInteger('repeats'),
      };
      if (mode === 'intervals') return { mode, ...repeated };
      return { mode, ...repeated, protocolId: protocol.id, exactness, notation };
    }

    const name = input.name.trim();
    if (name === '') addIssue('name', 'nameMissing');
    if (name.length > MAX_PRACTICE_NAME_LENGTH) addIssue('name', 'nameTooLong');
    return { name, workout: parseWorkout(), haptic: input.haptic };
  });
}
