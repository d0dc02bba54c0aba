import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { QueryResult } from '../hooks/useDatabaseQuery';
import { spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Notice } from './Notice';

/** What a query shows while it has no data: a spinner, or its error with Retry. */
export function QueryFallback({ query }: { query: QueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.status !== 'error') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <Notice
      kind="error"
      title={t('common.loadFailed.title')}
      message={t('common.loadFailed.message')}
      action={{ label: t('common.retry'), onPress: query.retry }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxxl } });
