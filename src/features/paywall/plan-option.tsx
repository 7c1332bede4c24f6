import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CheckIndicator } from '@/components/ui/check-indicator';
import { getOptionColors } from '@/components/ui/option-colors';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { Plan, Product } from '@/domain/products';
import { useTheme } from '@/hooks/use-theme';

import { formatBillingSummary, PLAN_NAMES } from './plan-text';

interface PlanOptionProps {
  plan: Plan;
  /** Absent until the store has answered. The row then shows no price. */
  product?: Product;
  isLoading: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanOption({
  plan,
  product,
  isLoading,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps): ReactNode {
  const { colors } = useTheme();
  const name = PLAN_NAMES[plan];
  const skeletonStyle = [styles.skeleton, { backgroundColor: colors.textSecondary }];

  return (
    <Touchable
      role="radio"
      aria-label={
        product ? `${name} ${product.localizedPrice}, ${formatBillingSummary(product)}` : name
      }
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(plan)}
      style={[styles.row, getOptionColors(colors, isSelected)]}
    >
      <CheckIndicator isChecked={isSelected} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="button">{name}</AppText>
          {product && <AppText variant="button">{product.localizedPrice}</AppText>}
          {isLoading && <View style={[skeletonStyle, styles.priceSkeleton]} />}
        </View>
        {isLoading ? (
          <View style={[skeletonStyle, styles.summarySkeleton]} />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {product ? formatBillingSummary(product) : 'Price unavailable'}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  skeleton: { height: 11, marginVertical: SPACING.xs, borderRadius: RADII.full, opacity: 0.15 },
  priceSkeleton: { width: 52 },
  summarySkeleton: { width: '55%' },
});
