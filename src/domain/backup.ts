import { z } from 'zod';

import { getCalendarDate, timestampSchema } from './calendar';
import { RECORD_FAULTS, type RecordFault, type UserRecords } from './userRecords';

const BACKUP_FORMAT = 'turnline-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MB = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

/** Every format version has these two fields. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});
const versionSchema = z.int().positive();
const bodySchema = z.object({ exportedAt: timestampSchema });

export interface Backup {
  exportedAt: number;
  records: UserRecords;
}

type FileFault = 'tooLarge' | 'empty' | 'foreign' | 'encoding' | 'damaged' | 'newer';

export type BackupRefusal =
  | { cause: FileFault }
  | {
      cause: RecordFault | 'invalidValue';
      /** The first record that is refused; null when the fault is between records. */
      record: { list: keyof UserRecords; index: number } | null;
    };

export type BackupResult = { backup: Backup } | { refusal: BackupRefusal };

export function getBackupFileName(exportedAt: number): string {
  return `${BACKUP_FORMAT}-${getCalendarDate(exportedAt)}.json`;
}

/** Returns ASCII-only JSON: it has one byte per character, and survives a change of code page. */
export function serializeBackup({ exportedAt, records }: Backup): string {
  const json = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...records,
  });
  return json.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function findSyntaxFault(text: string): FileFault {
  if (text === '') return 'empty';
  if (text.includes(BACKUP_FORMAT)) return 'damaged';
  // UTF-16 that was read as UTF-8 has a NUL beside each ASCII character.
  return text.replaceAll('\0', '').includes(BACKUP_FORMAT) ? 'encoding' : 'foreign';
}

function convertErrorToRefusal({ issues: [issue] }: z.ZodError): BackupRefusal {
  const [list, index] = issue?.path ?? [];
  const record = typeof index === 'number' ? { list: list as keyof UserRecords, index } : null;
  const fault = RECORD_FAULTS.find((recordFault) => recordFault === issue?.message);
  if (fault) return { cause: fault, record };
  return record ? { cause: 'invalidValue', record } : { cause: 'damaged' };
}

/** Returns the backup in `fileText` if all of it satisfies `recordsSchema`, or the first fault. */
export function parseBackup(fileText: string, recordsSchema: z.ZodType<UserRecords>): BackupResult {
  // trim() also removes a byte-order mark.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { refusal: { cause: findSyntaxFault(text) } };
  }

  const header = headerSchema.safeParse(json).data;
  if (!header) return { refusal: { cause: 'foreign' } };
  const version = versionSchema.safeParse(header.version).data;
  if (version !== undefined && version > BACKUP_VERSION) return { refusal: { cause: 'newer' } };
  const body = bodySchema.safeParse(json).data;
  if (version === undefined || !body) return { refusal: { cause: 'damaged' } };
  // U+FFFD marks bytes that were not UTF-8; a name that holds it has lost a letter.
  if (text.includes('\ufffd')) return { refusal: { cause: 'encoding' } };

  const records = recordsSchema.safeParse(json);
  if (!records.success) return { refusal: convertErrorToRefusal(records.error) };
  return { backup: { exportedAt: body.exportedAt, records: records.data } };
}
