import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(onChange = jest.fn()) {
  render(
    <SystemDatePicker
      label="Test date"
      value="2025-03-30"
      minimumDate="2025-03-01"
      localeTag="en-ES"
      accentColor="#C23F30"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

afterEach(() => jest.restoreAllMocks());

it('passes each calendar date as its local midnight', () => {
  expect(renderPicker()).toMatchObject({
    value: new Date(2025, 2, 30),
    minimumDate: new Date(2025, 2, 1),
  });
});

it.each([0, 23])('reports a selection at hour %i as its local date', (hour) => {
  const onChange = jest.fn();
  const date = new Date(2025, 3, 2, hour);

  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  renderPicker(onChange).onValueChange(event, date);

  expect(onChange).toHaveBeenCalledWith('2025-04-02');
});

it.each([
  ['ios', 'inline'],
  ['android', 'default'],
] as const)('on %s, uses the %s display', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(renderPicker().display).toBe(expected);
});
