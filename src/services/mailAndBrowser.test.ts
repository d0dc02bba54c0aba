import { setStringAsync } from 'expo-clipboard';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { getNetworkStateAsync } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';

import { createBrowserService, openLink } from './browser';
import { createMailService, sendMail } from './mail';
import { createNetworkService } from './network';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const RECIPIENT = 'support@turnline.example';
const content = { subject: 'A & B?', body: '<b>100%</b>\nsecond line' };
const sendContent = () => sendMail(createMailService(RECIPIENT), createNetworkService(), content);
const openExample = () =>
  openLink(createBrowserService(), createNetworkService(), 'https://example.org');

beforeEach(() => {
  jest.resetAllMocks();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  isAvailableAsync.mockResolvedValue(true);
});

describe('mail', () => {
  it('hands the text to the composer unchanged and not as HTML', async () => {
    await sendContent();

    expect(composeAsync).toHaveBeenCalledWith({ recipients: [RECIPIENT], ...content });
  });

  it('copies the recipient, subject and body when there is no mail app', async () => {
    isAvailableAsync.mockResolvedValue(false);

    await sendContent();

    expect(setStringAsync).toHaveBeenCalledWith(`${RECIPIENT}\n\nA & B?\n\n${content.body}`);
  });

  it('reports a composer that throws', async () => {
    composeAsync.mockRejectedValue(new Error('no activity found'));

    expect(await sendContent()).toBe('failed');
  });

  it('needs a connection', async () => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });

    expect(await sendContent()).toBe('offline');
  });
});

describe('links', () => {
  it('open when the connection is unknown', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });

    expect(await openExample()).toBe('opened');
  });

  it('report a browser that throws', async () => {
    openBrowserAsync.mockRejectedValue(new Error('no browser found'));

    expect(await openExample()).toBe('failed');
  });
});
