import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** Only draws a checkbox. The control around it has the role, the state and the press handler. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.circle,
        { borderColor: colors.success },
        isChecked && { backgroundColor: colors.success },
      ]}
    >
      {isChecked && <Icon name="check" size={16} color="onPrimary" strokeWidth={2.8} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.full,
  },
});
