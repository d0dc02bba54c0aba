import { buildRunOn, buildTestOn, getSessionTimeMs } from '../../dev/sample/planScenarios';
import { openSessionDatabase } from '../../dev/testing/sessionDatabase';
import type { Session } from '../domain/session';
import { listPlanHistory } from './planHistory';

async function listHistoryFromDay0(sessions: Session[]) {
  const connection = await openSessionDatabase(sessions);
  return listPlanHistory(connection, 'msft-20m-8-0', getSessionTimeMs(0));
}

describe('listPlanHistory', () => {
  it('leaves out runs before startMs', async () => {
    const recentRun = buildRunOn(0, 12);

    expect(await listHistoryFromDay0([buildRunOn(-1, 12), recentRun])).toEqual([recentRun]);
  });

  it('adds only the last earlier test on the protocol', async () => {
    const lastTest = buildTestOn(-5, 7, 3);
    const otherProtocolTest = buildTestOn(-1, 5, 4, { protocolId: 'uk-police-15m' });

    const history = await listHistoryFromDay0([buildTestOn(-9, 6, 1), lastTest, otherProtocolTest]);

    expect(history).toEqual([lastTest]);
  });

  it('returns at most 1,000 recent sessions', async () => {
    const runs = Array.from({ length: 1001 }, (_, day) => buildRunOn(day, 12));

    expect(await listHistoryFromDay0(runs)).toHaveLength(1000);
  });
});
