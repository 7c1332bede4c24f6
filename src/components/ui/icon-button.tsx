import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HEIGHTS, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `poster` is for a button on top of a scene. */
  variant?: 'muted' | 'plain' | 'poster';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColors = {
    muted: colors.surfaceMuted,
    plain: 'transparent',
    poster: colors.posterOverlay,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: backgroundColors[variant] }]}
    >
      <Icon name={icon} color={variant === 'poster' ? 'posterText' : 'textPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: HEIGHTS.target,
    height: HEIGHTS.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
