import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { MonthLoading } from './use-month-loading';

interface HistoryPlaceholderProps extends MonthLoading {
  /** The height of the content that it stands in for, so that the layout does not jump. */
  minHeight: number;
}

/** Shown while history is being read, and when reading it has failed. */
export function HistoryPlaceholder({
  hasFailed,
  retryLoading,
  minHeight,
}: HistoryPlaceholderProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.placeholder, { minHeight }]}>
      {hasFailed ? (
        <Notice
          tone="error"
          message="Part of your history couldn’t be read. Nothing has been changed."
          action={{ label: 'Try again', onPress: retryLoading }}
        />
      ) : (
        <>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="caption" color="textSecondary" isCentered>
            Counting your days…
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', gap: SPACING.md },
});
