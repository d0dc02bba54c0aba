import { openBrowserAsync } from 'expo-web-browser';

import type { NetworkService } from './network';
import { reportError } from './reportError';

export interface BrowserService {
  openUrl(url: string): Promise<unknown>;
}

export type LinkOutcome = 'opened' | 'offline' | 'failed';

export function createBrowserService(): BrowserService {
  return { openUrl: (url) => openBrowserAsync(url) };
}

export async function openLink(
  browser: BrowserService,
  network: NetworkService,
  url: string,
): Promise<LinkOutcome> {
  try {
    if (await network.isOffline()) return 'offline';
    await browser.openUrl(url);
    return 'opened';
  } catch (error) {
    reportError(`Opening ${url} failed`, error);
    return 'failed';
  }
}
