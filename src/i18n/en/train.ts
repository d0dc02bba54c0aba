export const train = {
  goal: {
    label: 'Your goal',
    daysToGo_one: '{{count}} day to go',
    daysToGo_other: '{{count}} days to go',
    dueToday: 'Test day',
    duePassed: 'Date passed',
    lastTest: 'Last test {{score}}',
    shuttlesToGo_one: '{{count}} shuttle to go',
    shuttlesToGo_other: '{{count}} shuttles to go',
    reached: 'Target reached in that test',
    noTest: 'No completed test yet',
    practiceOnly: 'GENERAL timing, for practice',
  },
  noGoal: {
    title: 'What are you training for?',
    message: 'Set a goal to get a plan and paces that fit your test.',
  },
  profileChanged: {
    title: 'This requirement has changed',
    message: 'The library now gives {{score}}. Confirm with your organizer.',
    action: 'Update my goal',
  },
  outdatedSource: {
    title: 'This requirement is outdated',
    message: 'A newer one has replaced it. Confirm with your organizer.',
  },
  actions: {
    run: 'Your usual route',
    beepRhythm: 'Practise the timing',
    formalTest: 'Marked {{shuttleM}} m lane',
    formalTestUnavailable: 'Needs EXACT timing',
    calibrate: 'Calibrate',
    calibrateHint: 'Your step rhythm',
  },
  formalTestReason: {
    title: 'No Formal Test for this goal',
    message:
      'Its timing is GENERAL: your organizer’s recording may differ from ours, so a result could mislead you. You can take one on the standard 20 m test.',
    action: 'Set a personal goal on that test',
  },
  practices: {
    title: 'Practices',
    new: 'New',
    start: 'Start {{name}}',
    edit: 'Edit {{name}}',
    emptyTitle: 'Build your first practice',
    emptyMessage: 'A steady run, intervals or beeps at one level',
  },
} as const;
