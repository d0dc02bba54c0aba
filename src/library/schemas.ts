import { z } from 'zod';

import {
  runningRefSchema,
  sexCategorySchema,
  sourceStatusSchema,
  targetMeaningSchema,
  testTypeSchema,
  type Profile,
} from '../domain/profile';
import { exactnessSchema, type Protocol } from '../domain/protocol';
import { MAX_LEVEL, notationSchema, scoreSchema } from '../domain/score';

const textSchema = z.string().min(1);
const linkFields = { label: textSchema, url: z.url({ protocol: /^https?$/ }) };
const profileTextFields = {
  role: textSchema,
  region: textSchema.nullable(),
  applicability: textSchema,
};

export const protocolSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  shuttleM: z.literal([15, 20]),
  exactness: exactnessSchema,
  stages: z
    .array(
      z.strictObject({
        level: scoreSchema.shape.level,
        speedKmh: z.number().positive(),
        shuttles: z.int().positive(),
      }),
    )
    .min(1)
    .max(MAX_LEVEL),
  evidence: textSchema,
  links: z.array(z.strictObject(linkFields)).min(1),
}) satisfies z.ZodType<Protocol>;

export const profileSchema = z.strictObject({
  ...profileTextFields,
  id: textSchema,
  groupId: textSchema,
  organization: textSchema,
  country: z.string().regex(/^[A-Z]{2}$/),
  testType: testTypeSchema,
  sexCategory: sexCategorySchema,
  ageRange: z.strictObject({ min: z.int().nullable(), max: z.int().nullable() }).nullable(),
  notation: notationSchema,
  targetLevel: scoreSchema.shape.level,
  targetShuttle: scoreSchema.shape.shuttle,
  targetStages: z.number().positive().multipleOf(0.5).nullable(),
  targetMeaning: targetMeaningSchema,
  protocolId: textSchema.nullable(),
  rhythmProtocolId: textSchema,
  exactness: exactnessSchema,
  sourceStatus: sourceStatusSchema,
  sourceDate: z
    .string()
    .regex(/^\d{4}(-\d{2}){0,2}$/)
    .nullable(),
  links: z.array(z.strictObject({ ...linkFields, official: z.boolean() })).min(1),
  runningRef: runningRefSchema.nullable(),
  searchTerms: z.array(textSchema),
  translations: z.record(z.string(), z.strictObject(profileTextFields)),
  libraryVersion: z.int().positive(),
}) satisfies z.ZodType<Profile>;
