import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { RADII, SCREEN_PADDING } from '@/constants/theme';
import { SCENE_IDS, type SceneId } from '@/domain/scenes';
import { SceneImage } from '@/features/poster/scene-image';
import { SCENE_NAMES } from '@/features/poster/scene-names';
import { useReduceMotion } from '@/hooks/use-reduce-motion';
import { useTheme } from '@/hooks/use-theme';

const OPTION_WIDTH = 66;
const OUTLINE_WIDTH = 2;
const IMAGE_INSET = 2 * OUTLINE_WIDTH;
const LIST_PADDING = SCREEN_PADDING - IMAGE_INSET;

interface ScenePickerProps {
  value: SceneId;
  onChange: (sceneId: SceneId) => void;
}

/** A row of the scenes that extends to the screen's edges and keeps the selected one centred. */
export function ScenePicker({ value, onChange }: ScenePickerProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const listRef = useRef<FlatList<SceneId>>(null);
  const [listWidth, setListWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    // `scrollToIndex` needs both measurements, which arrive in either order.
    if (listWidth === 0 || contentWidth === 0) return;
    const index = SCENE_IDS.indexOf(value);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
  }, [value, listWidth, contentWidth, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      aria-label="Scene"
      horizontal
      data={SCENE_IDS}
      extraData={value}
      keyExtractor={(sceneId) => sceneId}
      initialNumToRender={SCENE_IDS.length}
      getItemLayout={(_sceneIds, index) => ({
        index,
        length: OPTION_WIDTH,
        offset: LIST_PADDING + index * OPTION_WIDTH,
      })}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      onContentSizeChange={(width) => setContentWidth(width)}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: sceneId }) => (
        <Touchable
          role="radio"
          aria-label={SCENE_NAMES[sceneId]}
          aria-checked={sceneId === value}
          onPress={() => onChange(sceneId)}
          style={[styles.option, sceneId === value && { borderColor: colors.primary }]}
        >
          <SceneImage sceneId={sceneId} style={styles.image} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { paddingHorizontal: LIST_PADDING },
  option: {
    width: OPTION_WIDTH,
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  image: { height: 72, borderRadius: RADII.control - IMAGE_INSET },
});
