import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { IconTile, type IconName } from '../../components/Icon';
import { joinFacts } from '../../i18n/joinFacts';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

/** Above this text scale a tile takes the full width. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ActionTileProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ActionTile({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  isDisabled = false,
}: ActionTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <TouchableCard
      label={joinFacts([title, subtitle])}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.tile, fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.fullWidth]}
    >
      <IconTile name={isDisabled ? 'lock-closed' : icon} tone={isDisabled ? 'neutral' : tone} />
      <View>
        <AppText variant="headline" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
  fullWidth: { flexBasis: '100%' },
});
