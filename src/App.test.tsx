import { screen } from '@testing-library/react-native';

import { mountApp, pressControl } from '../dev/testing/renderApp';
import { createTestServices } from '../dev/testing/testServices';

describe('launch', () => {
  it('explains a database that fails to open', async () => {
    await mountApp(await createTestServices({ faults: ['databaseUnreadable'] }));

    expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
  });

  it('opens the app on Retry once the database is readable', async () => {
    const services = await createTestServices({ faults: ['databaseUnreadable'] });
    await mountApp(services);

    services.faults.clear();
    await pressControl('Retry');

    expect(await screen.findByLabelText(/^Targets, tab/)).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer than the app', async () => {
    const services = await createTestServices();
    services.sqlite.exec('PRAGMA user_version = 999');

    await mountApp(services);

    expect(await screen.findByText('Update Turnline to continue')).toBeOnTheScreen();
  });

  it('opens the mail composer from the failure screen', async () => {
    const services = await createTestServices({ faults: ['databaseUnreadable'] });
    await mountApp(services);

    await pressControl('Contact Support');

    expect(services.mail.drafts[0].subject).toBe('Turnline: Your data could not be opened');
  });
});
