export const settings = {
  groups: { general: 'General', sound: 'Sound', haptics: 'Haptics', more: 'Data and help' },
  units: {
    title: 'Units',
    metric: 'Metric',
    imperial: 'Imperial',
    hint: 'For example {{distance}} at {{pace}}. Lanes are always in metres.',
  },
  language: { title: 'Language', system: 'Automatic' },
  sound: {
    beeps: 'Beeps in practice',
    beepsHint: 'A Formal Test always sounds',
    spokenLevels: 'Spoken levels',
    spokenLevelsHint: 'A voice calls each new level',
    volume: 'Volume',
    volumeHint: 'Your phone’s media volume also applies.',
    percent: '{{value}}%',
    play: 'Play a beep',
    failedTitle: 'The beep did not play',
    failedMessage: 'End any call, then try again.',
  },
  haptics: { title: 'Haptic strength', light: 'Light', medium: 'Medium', strong: 'Strong' },
  links: {
    data: 'Export, restore or delete',
    support: 'Questions, bugs and ideas',
    about: 'Privacy and version',
  },
  support: {
    title: 'Support',
    topic: 'Topic',
    categories: {
      question: { label: 'Question', hint: 'Ask about a target, a session or a number.' },
      bug: { label: 'Bug', hint: 'Say what you did, what happened and what you expected.' },
      suggestion: { label: 'Suggestion', hint: 'Say what would help you prepare.' },
      profileRequest: {
        label: 'Profile request',
        hint: 'Name the organization, role and country, with a link if you have one.',
      },
    },
    message: 'Your message',
    errors: {
      required: 'Write your message first.',
      tooLong: 'Shorten your message to {{maxLength}} characters or fewer.',
    },
    includeDetails: 'Include app details',
    includeDetailsHint: 'Versions, language and units',
    preview: 'All that is sent',
    recipient: 'To',
    subjectLabel: 'Subject',
    subject: 'Turnline: {{category}}',
    emptyPreview: 'Your message will appear here.',
    details: 'Turnline {{appVersion}} · Library {{libraryVersion}}',
    privacy: 'No sessions, routes or goals are attached. We see the address that you write from.',
  },
  data: {
    title: 'Your data',
    stored: 'On this phone',
    counts: {
      sessions_one: 'session',
      sessions_other: 'sessions',
      goals_one: 'goal',
      goals_other: 'goals',
      practices_one: 'practice',
      practices_other: 'practices',
    },
    export: {
      title: 'Export a backup',
      message:
        'One file with your sessions, goals, practices and calibrations. It includes the routes you ran, so share it with care.',
      action: 'Export',
      empty: 'There is nothing to export yet. Set a goal or save a session first.',
      done: {
        title: 'Handed to the share sheet',
        message: 'You have a backup only if you saved or sent the file from there.',
      },
      tooLargeToRestore: {
        title: 'Too large to restore',
        message:
          'The file is complete, but Turnline restores up to {{maxSizeMb}} MB. Keep it, then delete older runs and export again.',
      },
      failed: {
        title: 'The backup was not made',
        message: 'Your phone may be out of space. Free some space and try again.',
      },
    },
    pick: {
      title: 'Restore a backup',
      message: 'Bring your history to this phone. You see what it adds before anything changes.',
      action: 'Choose a file',
      failed: {
        title: 'The file could not be read',
        message: 'Nothing was changed. Save the file to this phone, then choose it again.',
      },
    },
    restore: {
      title: 'Restore this backup?',
      upToDateTitle: 'Nothing new to restore',
      upToDateMessage: 'Everything in this backup is already on this phone, or was deleted here.',
      exported: 'Exported {{date}}, {{time}}',
      kinds: {
        formalTest_one: 'direct test',
        formalTest_other: 'direct tests',
        run_one: 'run',
        run_other: 'runs',
        beepRhythm_one: 'rhythm session',
        beepRhythm_other: 'rhythm sessions',
        goal_one: 'goal',
        goal_other: 'goals',
        practice_one: 'practice',
        practice_other: 'practices',
        calibration_one: 'calibration',
        calibration_other: 'calibrations',
      },
      newCount: '{{value}} new',
      noneNew: 'None new',
      deletions_one: '{{count}} session here will be deleted',
      deletions_other: '{{count}} sessions here will be deleted',
      deletionsMessage: 'The backup records deletions that this phone has not had yet.',
      rules:
        'The backup is added to what you have. Your active goal and settings stay, and sessions that you deleted here stay deleted.',
      action: 'Restore',
      done: { title: 'Backup restored', message: 'Your history is in Analysis.' },
      failed: {
        title: 'The backup was not restored',
        message: 'Nothing was changed. Your phone may be out of space: free some and try again.',
      },
    },
    deleteAll: {
      title: 'Delete everything',
      message:
        'Erases every session, route, goal, practice, calibration and setting on this phone.',
      action: 'Delete all data',
      confirmTitle: 'Delete all your data?',
      confirmMessage:
        'Your history, routes, goals and settings are erased from this phone. This cannot be undone.\n\nExported backups and workouts in Apple Health stay. A watch keeps its own history, and sessions that it has not sent yet will still arrive: delete those on the watch.',
      confirm: 'Delete all',
      done: { title: 'All data deleted', message: 'Turnline is back to how it started.' },
      failed: {
        title: 'Not everything was deleted',
        message: 'Your phone may be out of space. Free some space and try again.',
      },
    },
    refusal: {
      title: 'This file cannot be restored',
      unchanged: 'Nothing was changed.',
      causes: {
        tooLarge: 'It is larger than {{maxSizeMb}} MB, the most that Turnline can restore.',
        empty: 'It is empty. Copy the backup to this phone again.',
        foreign: 'It is not a Turnline backup. Choose the file that starts with “turnline-backup”.',
        encoding: 'It was saved with another text encoding. Use the original, or save it as UTF-8.',
        damaged: 'It is damaged or incomplete. Copy it to this phone again, or export a new one.',
        newer: 'It comes from a newer version of Turnline. Update the app, then try again.',
        invalidValue: '{{record}} has a missing or impossible value.',
        unknownProtocol:
          '{{record}} uses a test that this version does not have. Update the app, then try again.',
        scoreNotInProtocol: '{{record}} has a level or shuttle that does not exist in its test.',
        speedBelowFirstLevel: '{{record}} has a Beep Rhythm speed below level 1.',
        notExactProtocol: '{{record}} treats a GENERAL test as EXACT.',
        contradictoryEligibility:
          '{{record}} has measurements that contradict whether it counts for estimates.',
        impossibleDistance: '{{record}} has an impossible distance.',
        duplicateId: 'It holds the same record twice.',
        severalActiveGoals: 'It has more than one active goal.',
      },
      records: {
        goals: 'Goal {{position}} in the file',
        practices: 'Practice {{position}} in the file',
        calibrations: 'Calibration {{position}} in the file',
        sessions: 'Session {{position}} in the file',
        tombstones: 'Deleted session {{position}} in the file',
      },
    },
  },
  about: {
    title: 'About',
    tagline: 'Prepare for your beep test',
    appVersion: 'app version',
    libraryVersion: 'library version',
    profileCount: 'profiles',
    noGuarantee: {
      title: 'No pass is guaranteed',
      message:
        'Turnline is a preparation tool, and is not connected with any organizer. Requirements change, and an estimate is not a test result. Confirm with your organizer.',
    },
    privacy: 'Privacy',
    statements: {
      collection: {
        title: 'We collect nothing',
        message: 'There is no account, server, advertising or analytics.',
      },
      storage: {
        title: 'It stays with you',
        message:
          'Your training is stored on your phone and watch. You decide whether to export it, and Support receives only the mail that you send.',
      },
      sensors: {
        title: 'Location and motion',
        message:
          'Location is used only to set up and record a run, and steps are counted only while you calibrate.',
      },
      health: {
        title: 'Apple Health',
        message:
          'If you allow it, the watch reads your running distance and saves each session as a workout in Health. You delete those workouts in the Health app.',
      },
      backups: {
        title: 'Your phone’s backups',
        message:
          'An iCloud, Google or computer backup of your phone can include Turnline’s data, with your routes. You control that in your phone’s settings.',
      },
    },
  },
  licences: {
    title: 'Licences',
    link: 'Open-source software and fonts',
    introduction: 'Turnline is built with these fonts and open-source packages.',
    fonts: 'Fonts',
    packages: 'Software',
  },
} as const;
