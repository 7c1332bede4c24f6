import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { ImportPreview } from '@/domain/backup/import-preview';
import { formatCount } from '@/formatting/count-text';
import { formatShortMonth } from '@/formatting/date-text';
import { useAnnouncement } from '@/hooks/use-announcement';

import { SOURCE_NAMES } from './import-messages';

interface PreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export function PreviewSummary({ fileName, preview }: PreviewSummaryProps): ReactNode {
  const { source, habits } = preview;
  const completionCount = habits.reduce((sum, habit) => sum + habit.completionCount, 0);
  const [firstDate] = habits.flatMap((habit) => habit.firstDate ?? []).sort();
  const habitText = formatCount(habits.length, 'habit');
  const completionText = formatCount(completionCount, 'completion');
  useAnnouncement(`Found ${habitText} and ${completionText}`);

  return (
    <Card variant="highlight" style={styles.card}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {SOURCE_NAMES[source]}
      </AppText>
      <View>
        <AppText variant="display">{habitText}</AppText>
        <AppText variant="labelLarge">
          {completionText}
          {firstDate && ` since ${formatShortMonth(firstDate)} ${firstDate.slice(0, 4)}`}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
});
