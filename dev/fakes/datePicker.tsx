import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/services/datePicker';

/** For Jest: takes the date as YYYY-MM-DD text. */
export function TextDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** For a browser: its own date input. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={props.label}
      defaultValue={props.value}
      min={props.minimumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{ font: '16px Figtree_500Medium', padding: 12, borderRadius: 12, borderWidth: 1 }}
    />
  );
}
