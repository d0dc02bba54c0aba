import { screen } from '@testing-library/react-native';

import { buildRun } from '../../../dev/sample/records';
import { buildOneOfEachRecord, buildUserRecords } from '../../../dev/sample/userRecords';
import { createBackupFile } from '../../../dev/testing/backupTestApp';
import { openTab, pressControl, pressInDialog, renderApp } from '../../../dev/testing/renderApp';
import type { TestServices } from '../../../dev/testing/testServices';

async function openDataScreen(sample?: number): Promise<TestServices> {
  const { services } = await renderApp({ sample });
  await openTab('Settings');
  await pressControl(/^Your data · /);
  return services;
}

it('disables Export, with the reason, when nothing is stored', async () => {
  await openDataScreen();

  expect(screen.getByLabelText('Export')).toBeDisabled();
  expect(screen.getByText(/^There is nothing to export yet/)).toBeOnTheScreen();
});

it('says before an export that it includes routes', async () => {
  await openDataScreen(3);

  expect(screen.getByText(/It includes the routes you ran/)).toBeOnTheScreen();
});

it('restores nothing when the preview is closed', async () => {
  const { backupFiles } = await openDataScreen();
  backupFiles.fileToPick = createBackupFile(buildOneOfEachRecord());

  await pressControl('Choose a file');
  await pressControl('Close');

  expect(screen.getByLabelText('0 sessions')).toBeOnTheScreen();
});

it('offers no Restore for a backup with nothing new', async () => {
  const { backupFiles } = await openDataScreen(3);
  await pressControl('Export');
  backupFiles.fileToPick = backupFiles.cachedFile;

  await pressControl('Choose a file');

  expect(screen.getByText('Nothing new to restore')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Restore')).toBeNull();
});

it('names the record and the cause of a refusal', async () => {
  const { backupFiles } = await openDataScreen();
  const sessions = [{ session: buildRun({ distanceM: 1e12 }), track: [] }];
  backupFiles.fileToPick = createBackupFile(buildUserRecords({ sessions }));

  await pressControl('Choose a file');

  expect(
    screen.getByText('Session 1 in the file has an impossible distance. Nothing was changed.'),
  ).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  await openDataScreen(3);

  await pressControl('Delete all data');
  await pressInDialog('Cancel');

  expect(screen.getByLabelText('3 sessions')).toBeOnTheScreen();
});
