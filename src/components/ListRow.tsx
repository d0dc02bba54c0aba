import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View, type Role } from 'react-native';

import { useHasLargeText, useIsNarrowLayout } from '../hooks/useLayoutSize';
import { joinFacts } from '../i18n/joinFacts';
import { PALETTES, type Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A figure at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. It must not be a control when the row is one. */
  accessory?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone = 'neutral',
  value,
  accessory,
}: RowContentProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  return (
    <>
      {icon && !hasLargeText && <IconTile name={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        {value !== undefined && isNarrow && <AppText variant="metricSmall">{value}</AppText>}
        {subtitle !== undefined && <AppText color="textSecondary">{subtitle}</AppText>}
      </View>
      {value !== undefined && !isNarrow && (
        <AppText variant="metricSmall" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  role?: Role;
  isChecked?: boolean;
}

export function ListRow({
  onPress,
  role = 'button',
  isChecked,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  const hasChevron = content.value === undefined && content.accessory === undefined;
  return (
    <Touchable
      label={joinFacts([content.title, content.value, content.subtitle])}
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface ToggleRowProps extends Omit<RowContentProps, 'value' | 'accessory'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function ToggleRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: ToggleRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={joinFacts([content.title, content.subtitle])}
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View aria-hidden style={styles.switch}>
        <Switch
          value={isOn}
          disabled={isDisabled}
          trackColor={{ true: colors.run, false: colors.textSecondary }}
          thumbColor={PALETTES.light.card}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
  value: { maxWidth: '40%' },
  switch: { pointerEvents: 'none' },
});
