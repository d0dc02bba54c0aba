import { getControl, openTab, pressControl } from '../support/app';
import { defineScene } from '../support/scenes';
import { openProfile } from '../support/targets';

const MOSSOS_GOAL = 'es-mossos-46-26-minimum-female';

defineScene('train-no-goal', {}, (page) => openTab(page, 'Train'));

defineScene('train-goal', { url: { sample: 21 } }, (page) =>
  getControl(page, /^Your goal/).waitFor(),
);

defineScene('train-general-goal', { url: { goal: MOSSOS_GOAL } }, (page) =>
  getControl(page, /^Your goal/).waitFor(),
);

defineScene('goal-editor', {}, async (page) => {
  await openProfile(page, 'scottish fire');
  await pressControl(page, 'Set as goal');
  await pressControl(page, 'Decrease Level');
  await pressControl(page, /^Test date/);
});

defineScene('goal-editor-personal', {}, async (page) => {
  await openTab(page, 'Train');
  await pressControl(page, 'Goals');
  await pressControl(page, 'Set a personal goal');
  await getControl(page, 'Shuttle').fill('14');
});

defineScene('goal-list', { url: { sample: 1, goal: MOSSOS_GOAL } }, async (page) => {
  await pressControl(page, 'Set a personal goal on that test');
  await pressControl(page, 'Save goal');
  await pressControl(page, 'Goals');
});

defineScene('goal-list-empty', {}, async (page) => {
  await openTab(page, 'Train');
  await pressControl(page, 'Goals');
});

defineScene('practice-builder', {}, async (page) => {
  await openProfile(page, 'scottish fire');
  await pressControl(page, 'Build custom practice');
});

defineScene('practice-builder-errors', {}, async (page) => {
  await openProfile(page, 'scottish fire');
  await pressControl(page, 'Build custom practice');
  await getControl(page, 'Speed').fill('30');
  await getControl(page, 'Repeats').fill('');
  await pressControl(page, 'Save practice');
});

defineScene('practice-builder-rhythm', { url: { sample: 1 } }, async (page) => {
  await pressControl(page, /^Edit Level 8 repeats/);
  await pressControl(page, 'Beep Rhythm');
  await pressControl(page, 'Quick');
});
