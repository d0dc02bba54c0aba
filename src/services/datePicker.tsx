import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getCalendarDate, getDayStartMs, type CalendarDate } from '../domain/calendar';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  minimumDate: CalendarDate;
  localeTag: string;
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  onDismiss: () => void;
}

/** An inline calendar on iOS; on Android, a dialog that is open while this is mounted. */
export function SystemDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={props.label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={new Date(getDayStartMs(props.value))}
      minimumDate={new Date(getDayStartMs(props.minimumDate))}
      locale={props.localeTag}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(getCalendarDate(date.getTime()))}
      onDismiss={props.onDismiss}
    />
  );
}
