import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHTS, SPACING } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface TitleBarProps {
  title: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** An `IconButton`. */
  accessory?: ReactNode;
}

/** The header of a pushed or modal screen. */
export function TitleBar({ title, isModal = false, accessory }: TitleBarProps): ReactNode {
  const closeScreen = useCloseScreen();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'chevronLeft'}
        label={isModal ? 'Close' : 'Back'}
        onPress={closeScreen}
      />
      <AppText
        role="heading"
        variant="titleSmall"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  accessory: { minWidth: HEIGHTS.target },
});
