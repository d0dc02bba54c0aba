import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';

async function openProfile(query, options) {
  const app = await renderApp(options);
  await typeText('Search profiles', query);
  await pressControl(/ · (EXACT|GENERAL)$/);
  return app;
}

async function openRequestForm(options) {
  const app = await renderApp(options);
  await typeText('Search profiles', 'Ertzaintza');
  await pressControl('Request this profile');
  return app;
}

describe('library', () => {
  it('lists the country of the device first', async () => {
    await renderApp({ locale: 'en-IE' });

    expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Ireland');
  });

  it('searches country names in either language', async () => {
    await renderApp();

    await typeText('Search profiles', 'irlanda');

    expect(screen.getByText('An Garda Síochána')).toBeOnTheScreen();
  });

  it('offers the profiles for everyone that a sex filter hides', async () => {
    await renderApp();
    await typeText('Search profiles', 'garda');
    await pressControl('Sex');
    await pressControl('Women');

    await pressControl('Show these too');

    expect(screen.getByText('An Garda Síochána')).toBeOnTheScreen();
  });
});

describe('profile detail', () => {
  it('says that a lowest scoring mark is not a pass mark', async () => {
    await openProfile('mossos lowest');

    expect(screen.getByText(/^Not a pass mark/)).toBeOnTheScreen();
  });

  it('labels a running reference as illustrative', async () => {
    await openProfile('mossos');

    expect(screen.getByText('Illustrative')).toBeOnTheScreen();
  });

  it('shows no figures for a profile with neither a protocol nor a reference', async () => {
    await openProfile('legion');

    expect(screen.getByText('No running benchmark')).toBeOnTheScreen();
  });

  it('switches to another category of the same requirement', async () => {
    await openProfile('raf');

    await pressControl(/^Other categories/);
    await pressControl(/^Women · Ages 17–29/);

    expect(screen.getByText('Level 7, shuttle 2')).toBeOnTheScreen();
  });

  it('opens a source in the in-app browser', async () => {
    const { services } = await openProfile('scottish fire');

    await pressControl(/Official · firescotland/);

    expect(services.browser.openedUrls).toEqual([expect.stringContaining('firescotland.gov.uk')]);
  });

  it('needs a connection to open a source', async () => {
    await openProfile('scottish fire', { faults: ['offline'] });

    await pressControl(/Official · firescotland/);

    expect(screen.getByText('Needs connection.')).toBeOnTheScreen();
  });
});

describe('profile request', () => {
  it('names a missing field', async () => {
    await openRequestForm();

    await pressControl('Open in mail app');

    expect(screen.getByText('Enter the role you are applying for.')).toBeOnTheScreen();
  });

  it('withdraws the outcome when the request is edited', async () => {
    await openRequestForm({ faults: ['noMailApp'] });
    await typeText('Role', 'Agente');
    await pressControl('Open in mail app');
    await screen.findByText('Copied to the clipboard');
    await typeText('Role', 'Agente primero');
    expect(screen.queryByText('Copied to the clipboard')).toBeNull();
  });

  it('says that the text was copied when there is no mail app', async () => {
    await openRequestForm({ faults: ['noMailApp'] });
    await typeText('Role', 'Agente');

    await pressControl('Open in mail app');

    expect(screen.getByText('Copied to the clipboard')).toBeOnTheScreen();
  });
});
