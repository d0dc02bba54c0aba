import { z } from 'zod';

import { parseDecimal } from '../decimal';
import { convertSpeedToKmh, type UnitSystem } from '../units';
import { speedSchema } from '../workout';
import { convertToCadenceSpm, STEP_COUNT_RANGE } from './stage';

interface SpeedsForm {
  speeds: { text: string }[];
}

/** Returns a schema from speeds typed in `units` to km/h. Issues say `outOfRange` or `duplicate`. */
export function createSpeedsFormSchema(units: UnitSystem): z.ZodType<number[], SpeedsForm> {
  return z
    .object({ speeds: z.array(z.object({ text: z.string() })) })
    .transform((form, context) => {
      const speeds = form.speeds.map(({ text }) => parseDecimal(text) ?? NaN);
      // Speeds are shown with one decimal, so closer ones could not be told apart.
      const shownSpeeds = speeds.map((speed) => speed.toFixed(1));
      return speeds.map((speed, index) => {
        const speedKmh = convertSpeedToKmh(speed, units);
        const path = ['speeds', index, 'text'];
        if (!speedSchema.safeParse(speedKmh).success) {
          context.addIssue({ code: 'custom', path, message: 'outOfRange' });
        } else if (shownSpeeds.indexOf(speed.toFixed(1)) < index) {
          context.addIssue({ code: 'custom', path, message: 'duplicate' });
        }
        return speedKmh;
      });
    });
}

/** Returns the cadence for the typed steps of one count, or null when they are not valid. */
export function parseStepCount(text: string): number | null {
  const stepCountSchema = z.int().min(STEP_COUNT_RANGE.min).max(STEP_COUNT_RANGE.max);
  const { data: stepCount } = stepCountSchema.safeParse(parseDecimal(text));
  return stepCount === undefined ? null : convertToCadenceSpm(stepCount);
}
