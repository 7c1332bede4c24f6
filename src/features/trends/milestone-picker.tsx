import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { getMilestoneId, type Milestone } from '@/domain/milestones';
import { PosterScrim } from '@/features/poster/poster-scrim';
import { SceneImage } from '@/features/poster/scene-image';
import { useTheme } from '@/hooks/use-theme';

interface MilestonePickerProps {
  milestones: Milestone[];
  selectedId: string;
  onSelectId: (milestoneId: string) => void;
}

export function MilestonePicker({
  milestones,
  selectedId,
  onSelectId,
}: MilestonePickerProps): ReactNode {
  const { colors } = useTheme();

  function renderOption({ item: milestone }: { item: Milestone }): ReactElement {
    const { habit, dayCount } = milestone;
    const isSelected = getMilestoneId(milestone) === selectedId;
    return (
      <Touchable
        role="radio"
        aria-label={`${dayCount} days, ${habit.title}`}
        aria-checked={isSelected}
        onPress={() => onSelectId(getMilestoneId(milestone))}
        style={[styles.option, { borderColor: isSelected ? colors.primary : 'transparent' }]}
      >
        <View style={styles.thumbnail}>
          <SceneImage sceneId={habit.sceneId} style={StyleSheet.absoluteFill} />
          <PosterScrim sceneId={habit.sceneId} fadeHeight={SPACING.lg} style={styles.caption}>
            <AppText variant="button" color="posterText" isCentered allowFontScaling={false}>
              {dayCount}
            </AppText>
          </PosterScrim>
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      role="radiogroup"
      aria-label="Milestone"
      horizontal
      showsHorizontalScrollIndicator={false}
      data={milestones}
      extraData={selectedId}
      keyExtractor={getMilestoneId}
      renderItem={renderOption}
      style={styles.list}
      contentContainerStyle={styles.options}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  options: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_PADDING - SPACING.xs,
  },
  option: { padding: 2, borderWidth: 2, borderRadius: RADII.thumbnail + SPACING.xs },
  thumbnail: {
    width: 54,
    height: 72,
    justifyContent: 'flex-end',
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
  },
  caption: { paddingBottom: 2 },
});
