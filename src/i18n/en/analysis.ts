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
} as const;
