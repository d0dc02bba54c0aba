import { getControl, openTab, press } from '../support/app';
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
  await press(page, 'Set as goal');
  await press(page, 'Decrease Level');
  await press(page, /^Test date/);
});

defineScene('goal-editor-personal', {}, async (page) => {
  await openTab(page, 'Train');
  await press(page, 'Goals');
  await press(page, 'Set a personal goal');
  await getControl(page, 'Shuttle').fill('14');
});

defineScene('goal-list', { url: { sample: 1, goal: MOSSOS_GOAL } }, async (page) => {
  await press(page, 'Set a personal goal on that test');
  await press(page, 'Save goal');
  await press(page, 'Goals');
});

defineScene('goal-list-empty', {}, async (page) => {
  await openTab(page, 'Train');
  await press(page, 'Goals');
});

defineScene('practice-builder', {}, async (page) => {
  await openProfile(page, 'scottish fire');
  await press(page, 'Build custom practice');
});

defineScene('practice-builder-errors', {}, async (page) => {
  await openProfile(page, 'scottish fire');
  await press(page, 'Build custom practice');
  await getControl(page, 'Speed').fill('30');
  await getControl(page, 'Repeats').fill('');
  await press(page, 'Save practice');
});

defineScene('practice-builder-rhythm', { url: { sample: 1 } }, async (page) => {
  await press(page, /^Edit Level 8 repeats/);
  await press(page, 'Beep Rhythm');
  await press(page, 'Quick');
});
