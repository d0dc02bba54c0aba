import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';

import { DEFAULT_START_TIME_MS } from '../../../dev/fakes/manualClock';
import { buildRhythm, buildRun, buildTest } from '../../../dev/sample/records';
import { openTab, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { flushPromises } from '../../../dev/testing/testServices';
import { DAY_MS } from '../../domain/calendar';
import type { Session } from '../../domain/session';

async function openAnalysis(sessions: Session[], goal: string | null = 'gb-scottish-fire') {
  const app = await renderApp({
    goal: goal ?? undefined,
    async seed({ userData }) {
      for (const session of sessions) await userData.getState().updateSession(session);
    },
  });
  await openTab('Analysis');
  return app;
}

describe('the list', () => {
  it.each([
    ['a test', buildTest(), 'Direct test · 7.3 · Today · Measured on a 20 m lane'],
    ['a rhythm session', buildRhythm(), 'Beep Rhythm · 6:20 · Today · Practice, not a result'],
    [
      'an interrupted test in laps',
      buildTest({ protocolId: 'pacer-20m', notation: 'laps', interrupted: true }),
      'Direct test · 54 laps · Today · Interrupted · Level 7, shuttle 3 · Measured on a 20 m lane',
    ],
    [
      'a time-only run',
      buildRun({ distanceM: null, gpsQuality: 'none', eligible: false }),
      'Run · 10:00 · Today · Time only, no GPS',
    ],
  ])('says what %s demonstrates', async (_name, session, expectedLabel) => {
    await openAnalysis([session]);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    await openAnalysis(Array.from({ length: 35 }, () => buildRhythm()));
    const getList = () => screen.UNSAFE_getAllByType(SectionList).at(-1);

    fireEvent(getList(), 'endReached');
    await act(flushPromises);

    expect(getList().props.sections[0].data).toHaveLength(35);
  });

  it('explains a filter that has no sessions', async () => {
    await openAnalysis([buildRun()]);

    await pressControl('Tests');

    expect(await screen.findByText('No direct tests yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const { services } = await renderApp();
    services.faults.add('databaseUnreadable');
    await openTab('Analysis');

    services.faults.clear();
    await pressControl('Retry');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});

describe('the level chart', () => {
  it('reports 7.1 to 7.10 as progress in its text alternative', async () => {
    await openAnalysis([
      buildTest({ reachedShuttle: 1, startedAt: DEFAULT_START_TIME_MS - DAY_MS }),
      buildTest({ reachedShuttle: 10 }),
    ]);

    expect(await screen.findByLabelText(/Latest test: 7\.10, up 9 shuttles/)).toBeOnTheScreen();
  });

  it('warns that a test on another protocol is not comparable', async () => {
    await openAnalysis([buildTest({ protocolId: 'uk-police-15m' })]);

    expect(await screen.findByText(/cannot be compared: UK police 15 m/)).toBeOnTheScreen();
  });
});

describe('the estimate card', () => {
  it('compares the goal with the lower level', async () => {
    await openAnalysis([buildRun({ bestSustainedSpeedKmh: 13 })]);

    expect(await screen.findByText(/^That is 1 level below your goal/)).toBeOnTheScreen();
  });

  it('warns about the extra turns of a 15 m lane', async () => {
    await openAnalysis([buildRun()], 'gb-police-officer');

    expect(await screen.findByText(/extra turns of a 15 m lane/)).toBeOnTheScreen();
  });

  it('gives the date of an outdated run', async () => {
    await openAnalysis([buildRun({ startedAt: new Date(2026, 10, 3, 12).getTime() })]);

    expect(await screen.findByText(/^From your run on 3 November 2026/)).toBeOnTheScreen();
  });

  it('shows an illustrative pace for a goal without a protocol', async () => {
    await openAnalysis([buildRun()], 'es-mossos-46-26-minimum-male');

    expect(await screen.findByLabelText(/^4:38 min\/km\sIllustrative pace$/)).toBeOnTheScreen();
  });

  it('gives the pace of level 1 after a slower run', async () => {
    await openAnalysis([buildRun({ bestSustainedSpeedKmh: 7 })]);

    expect(await screen.findByText(/Level 1 starts at 7:30 min\/km/)).toBeOnTheScreen();
  });

  it('offers to choose a target when there is no goal', async () => {
    await openAnalysis([buildRun()], null);

    expect(await screen.findByLabelText('Choose a target')).toBeOnTheScreen();
  });

  it('opens a run behind the estimate', async () => {
    await openAnalysis([buildRun()]);

    await pressControl('The run behind this');
    await pressControl('Today · 5:00 min/km · Best');

    expect(await screen.findByLabelText('Delete session')).toBeOnTheScreen();
  });

  it('leads to the method, which guarantees no pass', async () => {
    await openAnalysis([buildRun()]);

    await pressControl('How estimates work');

    expect(await screen.findByText('No pass is guaranteed')).toBeOnTheScreen();
  });
});

describe('weekly distance', () => {
  it('gives the total of the current week', async () => {
    await openAnalysis([buildRun({ distanceM: 2000 }), buildRun({ distanceM: 1500 })]);

    await pressControl('Runs');

    expect(await screen.findByLabelText('3.50 km This week')).toBeOnTheScreen();
  });

  it('explains eight weeks without a distance', async () => {
    await openAnalysis([buildRun({ startedAt: DEFAULT_START_TIME_MS - 60 * DAY_MS })]);

    await pressControl('Runs');

    expect(await screen.findByText(/^No distance in the last 8 weeks/)).toBeOnTheScreen();
  });
});

describe('the pace card', () => {
  it.each([
    ['metric', /^You are 0:40 min\/km slower/],
    ['imperial', /^You are 1:05 min\/mi slower/],
  ] as const)('gives the gap to the readiness pace in %s units', async (units, expectedText) => {
    const { stores } = await openAnalysis([buildRun()]);
    await act(() => stores.settings.getState().updateSettings({ units }));

    await pressControl('Runs');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('results beside the goal', () => {
  it('spell out level and shuttle when the goal counts stages', async () => {
    await openAnalysis([buildTest()], 'es-mossos-46-26-minimum-male');

    expect(await screen.findByText(/^Latest test: Level 7, shuttle 3/)).toBeOnTheScreen();
  });

  it('have no goal line when every test is on another protocol', async () => {
    await openAnalysis([buildTest()], 'us-air-force-hamr-male-under-25');

    expect(await screen.findByLabelText(/^Level over time/)).toHaveAccessibleName(
      'Level over time',
    );
  });

  it('say that the recording of a GENERAL goal may differ', async () => {
    await openAnalysis([buildTest()], 'gb-british-army-most-roles');

    expect(await screen.findByText(/recording may differ from the test/)).toBeOnTheScreen();
  });

  it('do not call a pace that only rounds to the readiness pace a match', async () => {
    await openAnalysis([buildRun({ bestSustainedSpeedKmh: 3600 / 260 })]);

    await pressControl('Runs');

    expect(await screen.findByText(/less than a second short/)).toBeOnTheScreen();
  });
});
