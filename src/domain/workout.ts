import { z } from 'zod';

import { exactnessSchema } from './protocol';
import { notationSchema, scoreSchema } from './score';

export const SPEED_RANGE_KMH = { min: 4, max: 25 };
export const PHASE_RANGE_S = { min: 10, max: 1800 };
export const REPEAT_RANGE = { min: 1, max: 50 };

export const speedSchema = z.number().min(SPEED_RANGE_KMH.min).max(SPEED_RANGE_KMH.max);
const phaseDurationSchema = z.int().min(PHASE_RANGE_S.min).max(PHASE_RANGE_S.max);

const steadyFields = { targetSpeedKmh: speedSchema, workS: phaseDurationSchema };
const repeatFields = {
  ...steadyFields,
  recoveryS: phaseDurationSchema,
  repeats: z.int().min(REPEAT_RANGE.min).max(REPEAT_RANGE.max),
};
const protocolFields = {
  protocolId: z.string(),
  exactness: exactnessSchema,
  notation: notationSchema,
};

/** A run with no target and no end. */
const openWorkoutSchema = z.object({ mode: z.literal('open') });

/** Runs for `workS`, signals the end, and records until Stop. */
const steadyWorkoutSchema = z.object({ mode: z.literal('steady'), ...steadyFields });

/** There is no recovery after the last repeat. */
const intervalsWorkoutSchema = z.object({ mode: z.literal('intervals'), ...repeatFields });

/** Holds the level at or below `targetSpeedKmh` for `workS`, rounded up to whole shuttles. */
const beepRhythmWorkoutSchema = z.object({
  mode: z.literal('beepRhythm'),
  ...repeatFields,
  ...protocolFields,
});

/** Plays the protocol from `startLevel` to its end, as practice. */
const risingWorkoutSchema = z.object({
  mode: z.literal('rising'),
  startLevel: scoreSchema.shape.level,
  ...protocolFields,
});

export const runWorkoutSchema = z.discriminatedUnion('mode', [
  openWorkoutSchema,
  steadyWorkoutSchema,
  intervalsWorkoutSchema,
]);
export type RunWorkout = z.infer<typeof runWorkoutSchema>;

export const rhythmWorkoutSchema = z.discriminatedUnion('mode', [
  beepRhythmWorkoutSchema,
  risingWorkoutSchema,
]);
export type RhythmWorkout = z.infer<typeof rhythmWorkoutSchema>;

/** The workouts that can be saved as a practice. */
export const practiceWorkoutSchema = z.discriminatedUnion('mode', [
  steadyWorkoutSchema,
  intervalsWorkoutSchema,
  beepRhythmWorkoutSchema,
]);
export type PracticeWorkout = z.infer<typeof practiceWorkoutSchema>;

export const hapticGuideSchema = z.enum(['off', 'quick', 'personal']);
export type HapticGuide = z.infer<typeof hapticGuideSchema>;

/** What the user chose to start: a saved practice, a plan workout or a one-off session. */
export interface SessionRequest<Workout> {
  workout: Workout;
  haptic: HapticGuide;
  practiceId: string | null;
}
