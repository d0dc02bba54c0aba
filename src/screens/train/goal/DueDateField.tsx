import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { ListRow } from '../../../components/ListRow';
import { addDays, type CalendarDate } from '../../../domain/calendar';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';

const SUGGESTED_DAY_COUNT = 56;

interface DueDateFieldProps {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
  error?: string;
}

export function DueDateField({ value, onChange, error }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const formatter = useFormatter();
  const colors = useColors();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const shownDate = value ?? addDays(today, SUGGESTED_DAY_COUNT);
  const isInlinePicker = Platform.OS !== 'android';

  function togglePicker(): void {
    // An inline calendar shows a selected day at once, and reports no change for a tap on it.
    if (!isOpen && isInlinePicker) onChange(shownDate);
    setIsOpen(!isOpen);
  }

  function selectDate(date: CalendarDate): void {
    setIsOpen(isInlinePicker);
    onChange(date);
  }

  function removeDate(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="calendar"
        tone="primary"
        title={t('goals.editor.date')}
        subtitle={value === null ? t('goals.editor.noDate') : formatter.formatDate(value)}
        onPress={togglePicker}
      />
      {isOpen && (
        <DatePicker
          label={t('goals.editor.datePicker')}
          value={shownDate}
          minimumDate={today}
          localeTag={formatter.localeTag}
          accentColor={colors.primary}
          onChange={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {error !== undefined && <FieldError message={error} />}
      {value !== null && (
        <Button
          label={t('goals.editor.removeDate')}
          variant="plain"
          size="compact"
          onPress={removeDate}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs, gap: spacing.xs } });
