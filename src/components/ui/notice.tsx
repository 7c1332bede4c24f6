import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import type { IconName } from './icon-paths';

export interface NoticeProps {
  message: string;
  title?: string;
  /** `success` and `error` are results, so the screen reader announces them. */
  tone?: 'info' | 'success' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const TONES = {
  info: { defaultIcon: 'info', iconColor: 'textPrimary', background: 'surfaceHighlight' },
  success: { defaultIcon: 'check', iconColor: 'textPrimary', background: 'accentContainer' },
  error: { defaultIcon: 'alert', iconColor: 'error', background: 'errorContainer' },
} as const;

/** An inline message with an optional next step. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { defaultIcon, iconColor, background } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={iconColor} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="button">{title}</AppText>}
        <AppText role={tone === 'error' ? 'alert' : undefined} variant="caption">
          {message}
        </AppText>
        {action && <Button {...action} variant="secondary" isCompact style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismissButton}>
          <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.control,
  },
  content: { flex: 1, gap: SPACING.xs },
  action: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  dismissButton: { margin: -SPACING.md },
});
