import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HEIGHTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Badge, ProBadge } from './badge';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { DIVIDER_WIDTH } from './list-group';
import { SwitchIndicator } from './switch-indicator';
import { Touchable } from './touchable';

interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** Shown in place of an icon, such as a thumbnail. */
  leading?: ReactNode;
  /** Marks the row as needing Pro. It stays pressable. */
  isLocked?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

interface ListRowProps extends RowProps {
  value?: string;
  /** Shown in place of the chevron. Pass null for a row that acts without navigating. */
  trailing?: ReactNode;
  /** Without it, the row is static. */
  onPress?: () => void;
  /** Must contain `label`. For a row whose `trailing` content has to be spoken. */
  accessibilityLabel?: string;
}

/** A row of a `ListGroup`. */
export function ListRow({
  value,
  trailing,
  onPress,
  accessibilityLabel,
  ...row
}: ListRowProps): ReactNode {
  const content = (
    <RowContent {...row}>
      {value !== undefined && (
        <AppText variant="label" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {row.isLocked && <ProBadge />}
      {trailing}
      {onPress && trailing === undefined && !row.isLocked && !row.isBusy && (
        <Icon name="chevronRight" size={17} color="textSecondary" />
      )}
    </RowContent>
  );

  if (!onPress) return content;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? row.label}
      aria-busy={row.isBusy}
      accessibilityHint={getHint(row)}
      accessibilityValue={{ text: value }}
      disabled={row.isDisabled || row.isBusy}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row of a `ListGroup` that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      aria-checked={isOn}
      aria-busy={row.isBusy}
      accessibilityHint={getHint(row)}
      disabled={row.isDisabled || row.isBusy}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...row}>
        {row.isLocked && <Badge icon="lock" />}
        <SwitchIndicator isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}

function getHint({ description, isLocked }: RowProps): string | undefined {
  return isLocked ? 'Needs Sundeck Pro' : description;
}

function RowContent({ children, ...row }: RowProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const color = row.isDestructive ? 'error' : 'textPrimary';

  return (
    <View style={[styles.row, { borderTopColor: colors.border }]}>
      {row.icon && <Icon name={row.icon} color={color} />}
      {row.leading}
      <View style={styles.text}>
        <AppText variant={row.leading ? 'button' : 'labelLarge'} color={color}>
          {row.label}
        </AppText>
        {row.description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {row.description}
          </AppText>
        )}
      </View>
      <View style={styles.accessories}>
        {row.isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEIGHTS.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: DIVIDER_WIDTH,
  },
  text: { flex: 1 },
  accessories: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flexShrink: 1 },
});
