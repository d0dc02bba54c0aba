import { z } from 'zod';

import { timestampSchema } from './calendar';
import { calibrationSchema } from './calibration';
import { goalSchema } from './goal';
import { sessionRecordSchema, sessionSchema, tombstoneSchema } from './session';
import { unitSystemSchema } from './units';

export const SYNC_FORMAT_VERSION = 1;
const version = z.literal(SYNC_FORMAT_VERSION);

/**
 * Identifies one revision of a record: `updatedAt` of a session or calibration, or `deletedAt` of
 * a tombstone. Every format version has both fields at the top level of a watch message.
 */
const revisionFields = { id: z.uuid(), revision: timestampSchema };

/** Watch to phone: one record, resent until the phone acknowledges its revision. */
export const watchMessageSchema = z.discriminatedUnion('type', [
  z.object({ version, ...revisionFields, type: z.literal('session'), record: sessionRecordSchema }),
  z.object({ version, ...revisionFields, type: z.literal('deletion'), record: tombstoneSchema }),
  z.object({
    version,
    ...revisionFields,
    type: z.literal('calibration'),
    record: calibrationSchema,
  }),
]);
export type WatchMessage = z.infer<typeof watchMessageSchema>;

/** Phone to watch. */
export const phoneMessageSchema = z.discriminatedUnion('type', [
  // The phone has committed these revisions.
  z.object({ version, type: z.literal('ack'), receipts: z.array(z.object(revisionFields)) }),
  // The phone edited or deleted a session that the watch recorded.
  z.object({ version, type: z.literal('edit'), session: sessionSchema }),
  z.object({ version, type: z.literal('deletion'), tombstone: tombstoneSchema }),
  // The phone's current state; only the latest one matters.
  z.object({
    version,
    type: z.literal('context'),
    goal: goalSchema.nullable(),
    units: unitSystemSchema,
    calibration: calibrationSchema.nullable(),
  }),
]);
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;
