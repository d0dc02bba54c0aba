import { analysis } from './analysis';
import { beep } from './beep';
import { common } from './common';
import { goals } from './goals';
import { guide } from './guide';
import { plan } from './plan';
import { practice } from './practice';
import { run } from './run';
import { settings } from './settings';
import { sync } from './sync';
import { targets } from './targets';
import { train } from './train';

export const es = {
  analysis,
  beep,
  common,
  goals,
  guide,
  plan,
  practice,
  run,
  settings,
  sync,
  targets,
  train,
};
