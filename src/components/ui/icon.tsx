import type { ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { ICON_PATHS, type IconName } from './icon-paths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'textPrimary',
  strokeWidth = 1.9,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = I18nManager.isRTL && (name === 'chevronLeft' || name === 'chevronRight');
  const isSolid = name === 'flame';

  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill={isSolid ? colors[color] : 'none'}
          stroke={colors[color]}
          strokeWidth={isSolid ? 0 : strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
