import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { parseDecimal } from '../domain/decimal';
import { useFormatter } from '../hooks/useFormatter';
import { useIsNarrowLayout } from '../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { fonts } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_INPUT_LENGTH = 12;

interface StepperFieldProps {
  label: string;
  /** A second line below the label: the unit, or the value in other terms. */
  hint?: string;
  /** The text as typed. Parse it with `parseDecimal`. */
  value: string;
  onChangeText: (text: string) => void;
  /** Limits the minus and plus buttons only; typed text is validated by the form. */
  range: { min: number; max: number };
  step?: number;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A number that can be typed, or changed with minus and plus buttons. */
export function StepperField({
  label,
  hint,
  value,
  onChangeText,
  range,
  step = 1,
  error,
  ref,
}: StepperFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const buttonStyle = [styles.button, { backgroundColor: colors.inset }];

  function changeBy(offset: number): void {
    const currentValue = parseDecimal(value);
    const nextValue = currentValue === null ? range.min : currentValue + offset;
    onChangeText(formatter.formatInput(Math.min(range.max, Math.max(range.min, nextValue))));
  }

  return (
    <View style={styles.field}>
      <View style={[styles.content, !isNarrow && styles.inline]}>
        <View style={!isNarrow && styles.fill}>
          <AppText variant="headline">{label}</AppText>
          {hint !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {hint}
            </AppText>
          )}
        </View>
        <View style={styles.controls}>
          <Touchable
            label={t('common.decrease', { label })}
            onPress={() => changeBy(-step)}
            style={buttonStyle}
          >
            <Icon name="remove" />
          </Touchable>
          <TextInput
            ref={ref}
            aria-label={label}
            accessibilityHint={hint}
            value={value}
            onChangeText={onChangeText}
            inputMode={Number.isInteger(step) ? 'numeric' : 'decimal'}
            maxLength={MAX_INPUT_LENGTH}
            maxFontSizeMultiplier={1.4}
            selectTextOnFocus
            inputAccessoryViewButtonLabel={t('common.done')}
            style={[
              styles.input,
              isNarrow && styles.fill,
              { color: colors.text, borderColor: error ? colors.primary : colors.border },
            ]}
          />
          <Touchable
            label={t('common.increase', { label })}
            onPress={() => changeBy(step)}
            style={buttonStyle}
          >
            <Icon name="add" />
          </Touchable>
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.md },
  content: { gap: spacing.sm },
  inline: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  controls: { flexDirection: 'row', gap: spacing.xs },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  input: {
    width: 60,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.tile,
    fontFamily: fonts.bold,
    fontSize: 16,
    textAlign: 'center',
  },
});
