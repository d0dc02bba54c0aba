import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { radius, spacing } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { useColors } from '../../theme/useColors';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.inset }]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('targets.search')}
        placeholder={t('targets.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton
          label={t('targets.clearSearch')}
          icon="close-circle"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fonts.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
