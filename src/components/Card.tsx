import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_SHADOW, radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface TitledCardProps extends CardProps {
  title?: string;
  /** A caption, badge or legend at the end of the title row. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children, style }: TitledCardProps): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: useColors().card }, style]}>
      {title !== undefined && (
        <Row isSpread>
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

interface TouchableCardProps extends CardProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function TouchableCard({ style, isDisabled, ...props }: TouchableCardProps): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: useColors().card }, style];
  return <Touchable disabled={isDisabled} style={cardStyle} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of `ListRow`s or other rows, with a divider between each two. */
export function RowCard({ children, style }: CardProps): ReactElement {
  return (
    <Card style={[styles.rowCard, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card, boxShadow: CARD_SHADOW },
  rowCard: { paddingVertical: spacing.xs, gap: 0 },
  divider: { height: 1 },
});
