import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** As in the system's own text styles, large text grows less than body text. */
const LARGE_FONT_SIZE = 26;
const MAX_LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  const isLarge = variantStyle.fontSize >= LARGE_FONT_SIZE;
  // React Native mirrors `left` in a right-to-left layout.
  const textAlign = isCentered ? 'center' : 'left';

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[variantStyle, { color: colors[color], textAlign }, style]}
      {...textProps}
    />
  );
}
