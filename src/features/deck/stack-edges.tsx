import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';
import { SCENE_ARTWORK } from '@/features/poster/scene-assets';
import { useTheme } from '@/hooks/use-theme';

import { getDepthTransform, STACK_TINT_OPACITY } from './use-card-motion';

/** The edge at depth 1 shows while the second card rises. */
export const EDGE_DEPTHS = [2, 1];

/** The third card shows only its bottom edge, so it is a plain view in that edge's colour. */
export function StackEdges({ sceneId }: { sceneId: SceneId }): ReactNode {
  const { colors } = useTheme();
  const { baseColor } = SCENE_ARTWORK[sceneId];

  return EDGE_DEPTHS.map((depth) => (
    <View
      key={depth}
      style={[
        StyleSheet.absoluteFill,
        styles.edge,
        { backgroundColor: baseColor, transform: getDepthTransform(depth) },
      ]}
    >
      <View
        style={[
          styles.tint,
          { backgroundColor: colors.stackTint, opacity: depth * STACK_TINT_OPACITY },
        ]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  edge: { borderRadius: RADII.poster, overflow: 'hidden', transformOrigin: 'bottom' },
  tint: { flex: 1 },
});
