import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Row } from './Row';

interface PageHeadingProps {
  title: string;
  subtitle?: string;
  /** `pageTitle` names a tab; `heading` names the subject of a screen that has a header bar. */
  variant?: 'pageTitle' | 'heading';
}

export function PageHeading({
  title,
  subtitle,
  variant = 'pageTitle',
}: PageHeadingProps): ReactElement {
  return (
    <View style={styles.page}>
      <AppText variant={variant} role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

/** A heading between cards, with an optional action at its end. */
export function SectionHeading(props: { title: string; action?: ReactNode }): ReactElement {
  return (
    <Row isSpread style={styles.section}>
      <AppText variant="title" role="heading">
        {props.title}
      </AppText>
      {props.action}
    </Row>
  );
}

/** A small uppercase label above a group of rows or a control. */
export function GroupLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="overline" color="textSecondary" role="heading" style={styles.section}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  page: { gap: 2 },
  section: { marginTop: spacing.sm },
});
