import { z } from 'zod';

import { timestampSchema } from './calendar';
import { deviceSchema } from './session';
import { speedSchema } from './workout';

export const CALIBRATION_POINT_RANGE = { min: 2, max: 5 };
export const CADENCE_RANGE_SPM = { min: 60, max: 260 };

const calibrationPointSchema = z.object({
  speedKmh: speedSchema,
  cadenceSpm: z.int().min(CADENCE_RANGE_SPM.min).max(CADENCE_RANGE_SPM.max),
});
export type CalibrationPoint = z.infer<typeof calibrationPointSchema>;

export const calibrationSchema = z.object({
  id: z.uuid(),
  device: deviceSchema,
  points: z
    .array(calibrationPointSchema)
    .min(CALIBRATION_POINT_RANGE.min)
    .max(CALIBRATION_POINT_RANGE.max)
    .refine(
      (points) => new Set(points.map((point) => point.speedKmh)).size === points.length,
      'points must have distinct speedKmh values',
    ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;
