import { jest } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '../../src/App';
import { FOOTER_TOUCH_DELAY_MS } from '../../src/components/ScreenFooter';
import type { Stores } from '../../src/stores/createStores';
import { getLaunchStore } from '../../src/stores/launchStore';
import { FakeDialogHost } from '../fakes/dialog';
import { loadSampleData, type SampleOptions } from '../sample/loadSampleData';
import {
  advanceClock,
  createTestServices,
  flushPromises,
  type TestOptions,
  type TestServices,
} from './testServices';

export interface RenderedApp {
  services: TestServices;
  stores: Stores;
}

interface RenderOptions extends TestOptions, SampleOptions {
  services?: TestServices;
  /** Stores data before the first screen renders. */
  seed?: (stores: Stores) => Promise<unknown>;
}

export async function mountApp(services: TestServices): Promise<void> {
  // Lists and navigators start timers of their own, which would otherwise fire outside `act`.
  jest.useFakeTimers();
  render(
    <>
      <App services={services} />
      <FakeDialogHost dialog={services.dialog} />
    </>,
  );
  await act(flushPromises);
}

/** Renders the whole app, with its real navigator, on fakes and real SQLite. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const services = options.services ?? (await createTestServices(options));
  const launchStore = getLaunchStore(services);
  await flushPromises();
  const { stores, failure } = launchStore.getState();
  if (!stores) throw new Error(`The stores did not open; failure: ${failure}`);
  await loadSampleData(stores.userData, services.clock, options);
  await options.seed?.(stores);
  await mountApp(services);
  return { services, stores };
}

/** Presses the control whose accessibility label is, or matches, `label`. */
export async function pressControl(label: string | RegExp): Promise<void> {
  const [control] = await screen.findAllByLabelText(label);
  act(() => jest.advanceTimersByTime(FOOTER_TOUCH_DELAY_MS));
  fireEvent.press(control);
  await act(flushPromises);
}

export function openTab(name: string): Promise<void> {
  return pressControl(new RegExp(`^${name}, tab`));
}

export async function pressInDialog(label: string): Promise<void> {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByLabelText(label));
  await act(flushPromises);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(flushPromises);
}

export function advanceTime({ services }: RenderedApp, durationMs: number): Promise<void> {
  return act(() => advanceClock(services.clock, durationMs));
}
