import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateService } from './appState';

const service = createAppStateService();
const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addEventListener.mockClear());

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('in state %s, isForeground is %s', (state, expected) => {
  AppState.currentState = state;

  expect(service.isForeground()).toBe(expected);
});

it('reports locking and unlocking an iPhone without the inactive states between', () => {
  const listener = jest.fn();
  service.subscribe(listener);
  const [[, handleChange]] = addEventListener.mock.calls;

  const states: AppStateStatus[] = ['inactive', 'background', 'inactive', 'active'];
  states.forEach((state) => handleChange(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('removes the subscription when unsubscribed', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });

  service.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
