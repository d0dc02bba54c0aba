import { buildPractice } from '../../dev/sample/records';
import { buildOneOfEachRecord, buildUserRecords } from '../../dev/sample/userRecords';
import { checkedUserRecordsSchema } from '../library/recordSchemas';
import { getBackupFileName, parseBackup, serializeBackup } from './backup';

const backup = { exportedAt: Date.UTC(2027, 0, 10, 12), records: buildOneOfEachRecord() };
const text = serializeBackup(backup);
const indentedText = JSON.stringify(JSON.parse(text), null, 2);

function parseText(fileText: string) {
  return parseBackup(fileText, checkedUserRecordsSchema);
}

function replaceFields(fields: object): string {
  return JSON.stringify({ ...JSON.parse(text), ...fields });
}

describe('a backup file', () => {
  it('is named after the day of the export', () => {
    expect(getBackupFileName(new Date(2027, 0, 10, 23, 59).getTime())).toBe(
      'turnline-backup-2027-01-10.json',
    );
  });

  it('starts with its format and version', () => {
    expect(text).toMatch(/^\{"format":"turnline-backup","version":1,/);
  });

  it('stores level 7 shuttle 10 as two integers', () => {
    expect(text).toContain('"reachedLevel":7,"reachedShuttle":10');
  });

  it('holds only ASCII', () => {
    expect(Buffer.byteLength(text)).toBe(text.length);
  });

  it('keeps emoji and a replacement character that the user typed', () => {
    const records = buildUserRecords({ practices: [buildPractice({ name: '🏃 \ufffd' })] });
    const original = { exportedAt: 0, records };

    expect(parseText(serializeBackup(original))).toEqual({ backup: original });
  });
});

describe('parseBackup', () => {
  it.each([
    ['as exported', text],
    ['with a byte-order mark', `\ufeff${text}`],
    ['indented, with unescaped accents', indentedText],
    ['with CRLF line endings', `${indentedText.replaceAll('\n', '\r\n')}\r\n`],
    ['with its keys reversed', JSON.stringify(reverseKeys(JSON.parse(text)))],
    ['with an unknown field', replaceFields({ note: 'old phone' })],
  ])('reads a file %s', (_description, fileText) => {
    expect(parseText(fileText)).toEqual({ backup });
  });

  it.each([
    ['no content', '', 'empty'],
    ['only white space', '\ufeff\r\n', 'empty'],
    ['a GPX track', '<?xml version="1.0"?><gpx></gpx>', 'foreign'],
    ['the JSON of another app', '{"version":1,"sessions":[]}', 'foreign'],
    ['JSON null', 'null', 'foreign'],
    ['half of a backup', text.slice(0, text.length / 2), 'damaged'],
    ['a missing list', replaceFields({ sessions: undefined }), 'damaged'],
    ['a missing version', replaceFields({ version: undefined }), 'damaged'],
    ['a missing export time', replaceFields({ exportedAt: undefined }), 'damaged'],
    ['a later version', '{"format":"turnline-backup","version":2}', 'newer'],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le').toString(), 'encoding'],
    ['accents in Latin-1', Buffer.from(indentedText, 'latin1').toString(), 'encoding'],
  ])('refuses %s', (_description, fileText, cause) => {
    expect(parseText(fileText)).toEqual({ refusal: { cause } });
  });

  it('locates a record with an invalid value', () => {
    expect(parseText(text.replace('"playedShuttleCount":51', '"playedShuttleCount":-1'))).toEqual({
      refusal: { cause: 'invalidValue', record: { list: 'sessions', index: 1 } },
    });
  });

  it('locates a record that contradicts the library', () => {
    expect(parseText(text.replace('"reachedShuttle":10', '"reachedShuttle":11'))).toEqual({
      refusal: { cause: 'scoreNotInProtocol', record: { list: 'sessions', index: 2 } },
    });
  });

  it('names a fault between records', () => {
    const { practices } = backup.records;

    expect(parseText(replaceFields({ practices: [...practices, ...practices] }))).toEqual({
      refusal: { cause: 'duplicateId', record: null },
    });
  });
});

function reverseKeys(value: object): object {
  return Object.fromEntries(Object.entries(value).reverse());
}
