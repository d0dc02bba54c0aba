import { z } from 'zod';

import {
  SYNC_FORMAT_VERSION,
  watchMessageSchema,
  type WatchMessage,
} from '../../domain/syncMessage';
import type { RecordFault } from '../../domain/userRecords';
import { checkedSessionRecordSchema } from '../../library/recordSchemas';

/** A `newer` message needs an update of this app; no update makes an `invalid` one readable. */
export type ParsedWatchMessage =
  { status: 'valid'; message: WatchMessage } | { status: 'newer' | 'invalid'; error: unknown };

const newerVersionSchema = z.object({ version: z.int().gt(SYNC_FORMAT_VERSION) });
const UNKNOWN_PROTOCOL: RecordFault = 'unknownProtocol';

/** The ack repeats the top-level `id` and `revision`, so they must name the record that is stored. */
function hasMatchingRecord({ id, revision, ...message }: WatchMessage): boolean {
  const record = message.type === 'session' ? message.record.session : message.record;
  const recordRevision = 'deletedAt' in record ? record.deletedAt : record.updatedAt;
  return record.id === id && recordRevision === revision && record.device === 'watch';
}

const consistentMessageSchema = watchMessageSchema.refine(
  hasMatchingRecord,
  'record must be a watch record with the id and revision of its message',
);

export function parseWatchMessage(json: string): ParsedWatchMessage {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (error) {
    return { status: 'invalid', error };
  }

  const { data: message, error } = consistentMessageSchema.safeParse(value);
  if (error) {
    return { status: newerVersionSchema.safeParse(value).success ? 'newer' : 'invalid', error };
  }
  if (message.type !== 'session') return { status: 'valid', message };

  const fault = checkedSessionRecordSchema.safeParse(message.record).error;
  if (!fault) return { status: 'valid', message };
  // A watch app that was updated first can have a protocol that this library lacks.
  const isNewer = fault.issues.some((issue) => issue.message === UNKNOWN_PROTOCOL);
  return { status: isNewer ? 'newer' : 'invalid', error: fault };
}
