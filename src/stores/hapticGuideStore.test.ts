import { buildCalibration } from '../../dev/sample/records';
import {
  advanceClock,
  createTestServices,
  createTestStores,
  flushPromises,
} from '../../dev/testing/testServices';
import type { HapticGuide } from '../domain/workout';

/** Starts a guide with a calibration of 160 steps per minute at 9 km/h and 172 at 12 km/h. */
async function startGuide(guide: HapticGuide, targetSpeedKmh: number | null) {
  const services = await createTestServices();
  const stores = await createTestStores(services);
  await stores.userData.getState().saveCalibration(buildCalibration());
  const actions = stores.hapticGuide.getState();
  actions.selectGuide(guide);
  actions.setTargetSpeed(targetSpeedKmh);

  function countPulsesInMinute(): number {
    const startMs = services.clock.getMonotonicTimeMs();
    services.clock.advance(59_999);
    return services.haptics.pulses.filter(({ timeMs }) => timeMs >= startMs).length;
  }
  return { services, stores, actions, countPulsesInMinute };
}

describe('the haptic guide', () => {
  it('pulses once per step of the Quick Guide cadence', async () => {
    const { countPulsesInMinute } = await startGuide('quick', 10);
    expect(countPulsesInMinute()).toBe(180);
  });

  it('pulses once per step of the interpolated Personal Guide cadence', async () => {
    const { countPulsesInMinute } = await startGuide('personal', 10.5);
    expect(countPulsesInMinute()).toBe(166);
  });

  it('is silent outside the calibration', async () => {
    const { countPulsesInMinute } = await startGuide('personal', 14);
    expect(countPulsesInMinute()).toBe(0);
  });

  it('resumes when the target comes back into the calibration', async () => {
    const { actions, countPulsesInMinute } = await startGuide('personal', 14);
    actions.setTargetSpeed(12);
    expect(countPulsesInMinute()).toBe(172);
  });

  it('is silent without a target, as in a recovery or a pause', async () => {
    const { services, actions, countPulsesInMinute } = await startGuide('quick', 10);
    services.clock.advance(100);
    actions.setTargetSpeed(null);
    expect(countPulsesInMinute()).toBe(0);
  });

  it('is silent in the background', async () => {
    const { services, countPulsesInMinute } = await startGuide('quick', 10);
    services.clock.advance(100);
    services.appState.setForeground(false);
    expect(countPulsesInMinute()).toBe(0);
  });

  it('resumes without a burst on return to the foreground', async () => {
    const { services, countPulsesInMinute } = await startGuide('quick', 10);
    services.appState.setForeground(false);
    services.clock.advance(30_000);
    services.appState.setForeground(true);
    expect(countPulsesInMinute()).toBe(180);
  });

  it('is silent on a phone where the user felt no test pulse', async () => {
    const { stores, actions, countPulsesInMinute } = await startGuide('quick', null);
    await stores.settings.getState().updateSettings({ hapticSupport: 'unsupported' });
    actions.setTargetSpeed(10);
    expect(countPulsesInMinute()).toBe(0);
  });

  it('turns on the Personal Guide in a session that started without a guide', async () => {
    const { actions, countPulsesInMinute } = await startGuide('off', 9);
    actions.setEnabled(true);
    expect(countPulsesInMinute()).toBe(160);
  });

  it('pulses at the strength in settings', async () => {
    const { services, stores } = await startGuide('quick', 10);
    await stores.settings.getState().updateSettings({ hapticStrength: 'light' });
    services.clock.advance(400);
    expect(services.haptics.pulses.map(({ strength }) => strength)).toEqual(['strong', 'light']);
  });

  it('turns itself off when the device rejects a pulse', async () => {
    const { services, stores, actions } = await startGuide('quick', null);
    services.haptics.playPulse = () => Promise.reject(new Error('No vibrator'));
    actions.setTargetSpeed(10);
    await flushPromises();
    expect(stores.hapticGuide.getState()).toMatchObject({ isEnabled: false, hasFailed: true });
  });

  it('plays four test pulses', async () => {
    const { services, actions } = await startGuide('off', null);
    void actions.playTestPulses();
    await advanceClock(services.clock, 6000);
    expect(services.haptics.pulses).toHaveLength(4);
  });
});
