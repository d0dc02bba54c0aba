import { advanceTime, getText, pressControl, restartApp, setFault } from '../support/app';
import { openRhythmSetup, startAndPlayTo } from '../support/beep';
import { runAtSpeed, startOpenRun } from '../support/run';
import { defineScene } from '../support/scenes';

const FIXED_HEIGHT = { isFixedHeight: true };

defineScene('recovery-run', FIXED_HEIGHT, async (page) => {
  await startOpenRun(page);
  await runAtSpeed(page, 11, 130);
  await restartApp(page);
  await getText(page, 'Your run was interrupted').waitFor();
});

defineScene('recovery-rhythm', FIXED_HEIGHT, async (page) => {
  await openRhythmSetup(page);
  await startAndPlayTo(page, 'Start practice', 70);
  await restartApp(page);
  await getText(page, 'Your practice was interrupted').waitFor();
});

defineScene('checkpoint-failed', FIXED_HEIGHT, async (page) => {
  await startOpenRun(page);
  await setFault(page, 'diskFull');
  await advanceTime(page, 40_000);
  await getText(page, 'Progress is not being saved').waitFor();
});

defineScene('save-failed', FIXED_HEIGHT, async (page) => {
  await startOpenRun(page);
  await runAtSpeed(page, 11, 130);
  await setFault(page, 'diskFull');
  await pressControl(page, 'Stop');
  await pressControl(page, 'Stop and save');
  await getText(page, 'Not saved yet').waitFor();
});
