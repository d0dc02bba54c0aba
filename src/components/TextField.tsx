import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { fonts } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        // The iOS number pads have no return key of their own.
        inputAccessoryViewButtonLabel={t('common.done')}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, borderColor: error ? colors.primary : colors.border },
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 48,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.tile,
    fontFamily: fonts.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
});
