import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';

/** Only draws a checkbox or a radio button. The control around it has the role and the state. */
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
      {isChecked && <Icon name="check" size={15} color="onPrimary" strokeWidth={2.8} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.full,
  },
});
