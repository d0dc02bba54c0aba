export const plan = {
  title: 'Your plan',
  open: 'Open your plan',
  link: 'Plan',
  week: 'Week {{number}}',
  weekOf: 'Week {{number}} of {{weekCount}}',
  finalWeek: 'Final week',
  dateRange: '{{start}} – {{end}}',
  suggestedFor: 'A suggested plan for {{goal}}',
  dueDate: 'Test on {{date}}',
  thisWeek: 'This week',
  futureWeeks: 'Coming up',
  pastWeeks: 'Earlier weeks',
  progress: '{{doneCount}} of {{workoutCount}} done',
  target: 'Suggested target: {{target}}',
  suggested: 'suggested',
  sessionCount_one: '{{count}} session',
  sessionCount_other: '{{count}} sessions',
  weekKind: { baseline: 'Baseline week', taper: 'Lighter week', test: 'Test week' },
  workout: {
    easyRun: 'Easy run',
    intervals: 'Intervals',
    beepRhythm: 'Beep Rhythm',
    sixMinuteRun: 'Hard 6-minute run',
    formalTest: 'Formal Test',
  },
  sixMinuteSummary: 'As far as you can, evenly',
  testSummary: 'On a marked {{shuttleM}} m lane',
  advice: {
    easyRun:
      'Keep it slow enough to talk in full sentences, and walk whenever you need to. The pace is only a guide.',
    intervals:
      'Warm up for 10 minutes first. Run each repeat evenly, and walk or jog between them. If you cannot hold the pace, ease off or stop early.',
    beepRhythm:
      'Warm up for 10 minutes first. Reach the line on the beep, not before it, and turn on alternate feet. This is practice and records no result.',
    sixMinuteRun:
      'Warm up for 10 minutes first. On a flat, open route, run the hardest even pace you can hold for six minutes without a pause. The pace on screen is only a guide. Stop if you feel unwell.',
    formalTest:
      'Take it rested, after a day without hard training. It is a direct measurement, and the weeks after it are set from your result.',
  },
  recovery: '{{duration}} recovery between repeats',
  done: 'Done',
  extraSession: 'Extra',
  startNamed: 'Start: {{workout}}',
  start: 'Start',
  startNext: 'Start next workout',
  savePractice: 'Save as practice',
  practiceSaved: 'Saved in your practices',
  practiceName: '{{workout}}, week {{number}}',
  warmUp: 'Warm up for 10 minutes first.',
  trainedToday: 'You have trained today. This one can wait for another day.',
  shortOfGoal: 'This plan stops short of your goal. Open it to see where it gets to.',
  weekDone: { title: 'This week is done', message: 'Rest well. The next one starts {{date}}.' },
  finalWeekDone: { title: 'Nothing left to do but rest', message: 'Save your legs for the test.' },
  repeated: 'This week keeps the same target, so you can pick up where you left off.',
  outlook: {
    needsBaseline: {
      title: 'First, find your starting point',
      test: 'This easy week ends with a Formal Test. The weeks after it are set from your result.',
      run: 'This easy week ends with a hard 6-minute run. The weeks after it are set from that run.',
    },
    building: {
      title: 'Building towards {{goal}}',
      message: 'Targets rise by at most half a level a week, and the last week is lighter.',
    },
    maintaining: {
      title: 'Holding your level',
      test: 'Your test was at or above {{goal}}, so these weeks keep that fitness up.',
      similarTest:
        'These weeks keep up the fitness of your last test. Your organizer’s recording may differ, so that test does not show {{goal}} on theirs.',
      run: 'Your running puts the workouts at the level of your goal, so they stay there. Only a shuttle test can show your level.',
    },
    outOfReach: {
      title: 'This plan builds to {{finalTarget}}',
      message_one:
        'That is short of {{goal}}, which would take about {{count}} more week. The plan will not climb faster, because that risks injury. Every week still helps, and a later date would give you more room.',
      message_other:
        'That is short of {{goal}}, which would take about {{count}} more weeks. The plan will not climb faster, because that risks injury. Every week still helps, and a later date would give you more room.',
    },
    beyondPlan: {
      title: 'This plan builds to {{finalTarget}}',
      message: 'A new eight-week plan then carries on towards {{goal}}.',
    },
  },
  phase: {
    finalWeek: {
      title: 'Your test is in {{dayCount}} days',
      message: 'Fitness takes longer than this to build, so keep it light and arrive rested.',
      belowGoal:
        'These workouts are set at {{finalTarget}}, below your goal of {{goal}}. That is not a prediction: on the day, go as far as you can.',
    },
    restDays: {
      title: 'Nothing hard from here',
      message: 'Rest, or take an easy run. Sleep well, and eat and drink as usual.',
    },
    testDay: {
      title: 'Today is test day',
      message: 'No workout today. Warm up well, and start slowly. Good luck.',
    },
    datePassed: {
      title: 'Your test date has passed',
      message: 'Your history is all still here. Set a new date, or remove it, to get a new plan.',
    },
  },
  changeDate: 'Change the date',
  addDate: 'Add your test date',
  chart: {
    title: 'Suggested targets by week',
    label: 'Suggested targets by week, from {{first}} to {{last}}. Your goal is {{goal}}.',
    goal: 'Goal {{goal}}',
  },
  baseline: {
    title: { test: 'Based on your test', run: 'Based on your run' },
    test: 'Direct test: {{score}}',
    run: 'Six minutes at {{pace}}',
    runNote:
      'This is your best recent six minutes, allowing for turns. It is not a test result, and an easy run understates your level.',
    shortLane: 'The extra turns of a 15 m lane cost more than this allows for.',
    belowLevel1: 'It is slower than level 1, so the plan begins gently, with plenty of walking.',
    interrupted: 'Your latest test was interrupted, so the plan does not use it.',
    tooOld: 'Your latest test is over 12 weeks old, so the plan does not use it.',
  },
  laterWeeks_one: '{{count}} more week follows. It appears here as it comes closer.',
  laterWeeks_other: '{{count}} more weeks follow. They appear here as they come closer.',
  disclaimer:
    'This plan is a suggestion. Its targets are not results, estimates or a promise. Warm up for hard workouts, leave a day between them, and stop if you feel pain or unwell.',
  noGoal: {
    title: 'No goal yet',
    message: 'Set a goal, and a week-by-week plan appears here.',
  },
} as const;
