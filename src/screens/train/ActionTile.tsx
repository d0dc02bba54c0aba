import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { IconTile, type IconName } from '../../components/Icon';
import { useHasLargeText } from '../../hooks/useLayoutSize';
import { joinFacts } from '../../i18n/joinFacts';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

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
  const hasLargeText = useHasLargeText();
  return (
    <TouchableCard
      label={joinFacts([title, subtitle])}
      onPress={onPress}
      isDisabled={isDisabled}
      style={[styles.tile, hasLargeText && styles.fullWidth]}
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
