export const analysis = {
  startTraining: 'Start training',
  filter: {
    all: 'All',
    formalTest: 'Tests',
    run: 'Runs',
    beepRhythm: 'Rhythm',
    estimate: 'Estimates',
  },
  kinds: {
    formalTest: { title: 'Direct tests', meaning: 'Your level, measured on a marked lane' },
    run: { title: 'Runs', meaning: 'Your pace on a normal route' },
    beepRhythm: { title: 'Beep Rhythm', meaning: 'Practice with the timing' },
    estimate: { title: 'Estimates', meaning: 'A rough guide from your runs' },
  },
  empty: {
    all: {
      title: 'No sessions yet',
      message: 'Your runs and tests will gather here, each with what it shows.',
    },
    formalTest: {
      title: 'No direct tests yet',
      message: 'A Formal Test on a marked lane is the only way to measure your level.',
    },
    run: {
      title: 'No runs yet',
      message: 'Record a run on your usual route to see your pace and weekly distance.',
    },
    beepRhythm: {
      title: 'No Beep Rhythm yet',
      message: 'Practise with the beeps to learn the timing of each level.',
    },
  },
  week: { current: 'This week', previous: 'Last week', other: 'Week of {{date}}' },
  meaning: {
    formalTest: 'Measured on a {{shuttleM}} m lane',
    run: 'Shows running pace',
    poorGpsRun: 'Rough distance, poor GPS',
    timeOnlyRun: 'Time only, no GPS',
    eligibleRun: 'Best 6 minutes, used for estimates',
    beepRhythm: 'Practice, not a result',
  },
  rhythmNote:
    'Beep Rhythm trains your timing. It measures nothing, so it never changes a level or an estimate.',
  range: {
    showOlder: 'Show older sessions',
    showRecent: 'Show recent sessions only',
    truncated: 'Your oldest sessions are only in the list.',
  },
  levelRange: {
    levelShuttle: 'level {{level}}',
    laps: '{{first}}–{{last}} laps',
    stages: '{{first}}–{{last}} stages',
  },
  level: {
    title: { levelShuttle: 'Level over time', laps: 'Laps over time', stages: 'Stages over time' },
    legend: {
      test: 'Test',
      estimate: 'Estimate with turns',
      interrupted: 'Interrupted',
      otherTest: 'Other test',
    },
    goal: 'Goal {{target}}',
    empty: 'Your direct tests and estimates will appear here.',
    oneTest: 'Latest test: {{score}}, on {{date}}.',
    testsUp_one: 'Latest test: {{score}}, up {{count}} shuttle since {{date}}.',
    testsUp_other: 'Latest test: {{score}}, up {{count}} shuttles since {{date}}.',
    testsDown_one: 'Latest test: {{score}}, down {{count}} shuttle since {{date}}.',
    testsDown_other: 'Latest test: {{score}}, down {{count}} shuttles since {{date}}.',
    testsEqual: 'Latest test: {{score}}, the same as on {{date}}.',
    estimatesSteady: 'Allowing for turns, your estimate after the latest run was {{last}}.',
    estimatesChanged: 'Allowing for turns, your estimate went from {{first}} to {{last}}.',
    otherTests: 'Squares are other tests, whose levels cannot be compared: {{names}}.',
    generalGoal: 'Your organizer’s recording may differ from the test that you took.',
    noGoalLine: 'Your goal is not drawn, because its test may use different speeds.',
  },
  distance: {
    title: 'Weekly distance',
    week: 'Week of {{date}}: {{distance}}',
    empty: 'No distance in the last {{weekCount}} weeks. Runs with GPS will appear here.',
  },
  pace: {
    title: 'Best 6-minute pace',
    best: 'Best in 28 days',
    readiness: 'Readiness pace',
    illustrative: 'Illustrative pace',
    illustrativeNote: 'That readiness pace comes from a similar test, so it is only illustrative.',
    meaning: 'Six minutes at this pace suggests the level of your goal, {{target}}.',
    slower:
      'You are {{gap}} slower than the pace that suggests the level of your goal, {{target}}.',
    faster:
      'You are {{gap}} faster than the pace that suggests the level of your goal, {{target}}. Only a real test can confirm it.',
    justSlower:
      'You are less than a second short of the pace that suggests the level of your goal, {{target}}.',
    equal:
      'You match the pace that suggests the level of your goal, {{target}}. Only a real test can confirm it.',
    noGoal: 'Set a goal to compare your runs with its readiness pace.',
    chartLabel_one: 'Best 6-minute pace of your one run: {{last}}',
    chartLabel_other: 'Best 6-minute pace of {{count}} runs, from {{first}} to {{last}}',
  },
  estimate: {
    badge: 'Estimate, not a test result',
    confidence: { low: 'Low confidence', medium: 'Medium confidence' },
    outdated: 'Outdated',
    headline: {
      levelShuttle: 'About {{level}}',
      laps: 'About {{level}}',
      stages: 'About {{level}}',
    },
    lowerLevel: 'With turns it may be nearer {{level}}.',
    belowGoal_one: 'That is {{count}} level below your goal of {{target}}.',
    belowGoal_other: 'That is {{count}} levels below your goal of {{target}}.',
    atGoal: 'That is close to your goal of {{target}}, so a test could go either way.',
    aboveGoal: 'That is above your goal of {{target}}, but it is no promise.',
    basis_one: 'From {{count}} run; your best 6 minutes were at {{pace}}.',
    basis_other: 'From {{count}} runs; your best 6 minutes were at {{pace}}.',
    outdatedBasis:
      'From your run on {{date}}, at {{pace}}. That is over 28 days ago, so record a new one.',
    caveat: 'An easy run understates your level. Only a real test shows where you stand.',
    shortLaneCaveat: 'The extra turns of a {{shuttleM}} m lane cost more still.',
    runs_one: 'The run behind this',
    runs_other: 'The {{count}} runs behind this',
    bestRun: 'Best',
    recordRun: 'Record a run',
    noGoal: {
      title: 'Set a goal first',
      message:
        'Each test has its own speeds, so an estimate needs to know which one you will take.',
    },
    noProtocol: {
      title: 'No level estimate for this goal',
      message:
        'The speeds of your organizer’s test are not known, so a level would be a guess. Follow your pace instead.',
    },
    noEligibleRun: {
      title: 'No estimate yet',
      message: 'Run for at least 6 minutes without a pause, outdoors and with good GPS.',
    },
    belowFirstLevel: {
      title: 'Not yet at the pace of level 1',
      message: '{{basis}} Level 1 starts at {{pace}}: build up to 6 minutes at that pace.',
    },
  },
  method: {
    title: 'How estimates work',
    notice: {
      title: 'No pass is guaranteed',
      message:
        'An estimate is a rough guide from your runs, never a test result. Take a real test on a marked lane well before the day.',
    },
    stepsTitle: 'The method',
    steps: {
      runs: {
        title: 'Your best 6 minutes',
        text: 'A run counts when it has good GPS and 6 minutes with no pause, recovery or lost signal. The fastest 6 minutes of the last 28 days are used, or else your latest run that counts.',
      },
      level: {
        title: 'The matching level',
        text: 'The estimate is the highest level of your goal’s test that is no faster than those 6 minutes. On the standard 20 m test, {{pace}} matches level {{level}}.',
      },
      turns: {
        title: 'An allowance for turns',
        text: 'Fast runners lose the most in the turns, so {{pace}} may be nearer level {{lowerLevel}}. The chart, the readiness pace and every comparison with your goal use this lower level.',
      },
      confidence: {
        title: 'Confidence',
        text: 'Low with one or two runs, and medium with three or more in 28 days. It is never high.',
      },
    },
    limitsTitle: 'Its limits',
    limits: {
      effort: {
        title: 'It cannot see your effort',
        text: 'An easy run understates your level. For a fairer estimate, warm up and run 6 hard, even minutes.',
      },
      turning: {
        title: 'It cannot see you turn',
        text: 'Technique, shoes and the floor all matter. A 15 m lane has more turns, which cost more than the allowance.',
      },
      gps: {
        title: 'The route changes your pace',
        text: 'A downhill, a tailwind or a GPS error flatters you. Use a flat route with an open sky.',
      },
      separate: {
        title: 'Tests and practice are kept apart',
        text: 'Direct tests and Beep Rhythm never change an estimate. When a recent test disagrees with it, trust the test.',
      },
    },
    source:
      'The allowance for turns comes from one small study: Berthoin and others, 1994, with 17 students on a 20 m lane.',
  },
} as const;
