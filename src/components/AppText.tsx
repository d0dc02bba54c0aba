import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { getMaxFontScale, typography, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant])}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
