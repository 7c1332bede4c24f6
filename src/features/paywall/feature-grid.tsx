import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon-paths';
import { PLATFORM_VENDOR } from '@/constants/platform-vendor';
import { SPACING } from '@/constants/theme';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ProFeature {
  icon: IconName;
  label: string;
}

const FAMILY_SHARING: ProFeature = { icon: 'person', label: 'Family Sharing' };

const PRO_FEATURES: ProFeature[] = [
  { icon: 'deck', label: 'Unlimited habits' },
  { icon: 'speech', label: 'All four voices' },
  { icon: 'heart', label: 'People & Why' },
  { icon: 'chart', label: 'Trends & history' },
  { icon: 'rings', label: 'Activity rings' },
  { icon: 'watch', label: 'Watch & widget' },
  { icon: 'cloud', label: 'Cloud sync' },
  ...(PLATFORM_VENDOR.hasFamilySharing ? [FAMILY_SHARING] : []),
];

export function FeatureGrid(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';

  return (
    <View role="list" style={styles.grid}>
      {PRO_FEATURES.map(({ icon, label }) => (
        <View key={label} role="listitem" style={[styles.feature, { width }]}>
          <Icon name={icon} size={18} />
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1, fontSize: 14 },
});
