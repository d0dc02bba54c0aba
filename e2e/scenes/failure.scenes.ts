import { getText } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('failure-storage', { url: { faults: 'databaseUnreadable' } }, (page) =>
  getText(page, 'Your data could not be opened').waitFor(),
);
