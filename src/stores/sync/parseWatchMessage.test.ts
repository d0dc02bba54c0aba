import { readdirSync, readFileSync } from 'node:fs';

import { buildRun, buildTest, createSequentialId } from '../../../dev/sample/records';
import { buildSessionMessage } from '../../../dev/sample/watchMessages';
import { parseWatchMessage } from './parseWatchMessage';

const FIXTURE_DIRECTORY = 'fixtures/sync';
const fixtureNames = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.json'));
const runMessage = buildSessionMessage(buildRun());

test.each(fixtureNames)("accepts the Swift core's %s unchanged", (name) => {
  const json = readFileSync(`${FIXTURE_DIRECTORY}/${name}`, 'utf8');
  expect(parseWatchMessage(json)).toEqual({ status: 'valid', message: JSON.parse(json) });
});

test.each([
  ['a newer format version', { ...runMessage, version: 2 }],
  ['an unknown protocol', buildSessionMessage(buildTest({ protocolId: 'added-later' }))],
])('reports %s as newer', (_name, message) => {
  expect(parseWatchMessage(JSON.stringify(message)).status).toBe('newer');
});

test.each([
  ['null', null],
  ['an unknown type', { ...runMessage, type: 'route' }],
  ['an id that differs from the record', { ...runMessage, id: createSequentialId() }],
  ['a revision that differs from the record', { ...runMessage, revision: 1 }],
  [
    'a phone session',
    {
      ...runMessage,
      record: { session: { ...runMessage.record.session, device: 'phone' }, track: [] },
    },
  ],
  ['a score that the protocol lacks', buildSessionMessage(buildTest({ reachedShuttle: 14 }))],
  ['an eligible run with poor GPS', buildSessionMessage(buildRun({ gpsQuality: 'poor' }))],
])('reports %s as invalid', (_name, message) => {
  expect(parseWatchMessage(JSON.stringify(message)).status).toBe('invalid');
});

test('reports truncated JSON as invalid', () => {
  expect(parseWatchMessage(JSON.stringify(runMessage).slice(0, -1)).status).toBe('invalid');
});
