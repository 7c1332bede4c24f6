import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { getDepthTransform } from './use-card-motion';

export const EDGE_DEPTHS = [2, 1];

/** The cards behind the top two show only their bottom edges, so they are plain views. */
export function StackEdges(): ReactNode {
  const backgroundColor = useTheme().colors.accent;

  return EDGE_DEPTHS.map((depth) => (
    <View
      key={depth}
      style={[
        StyleSheet.absoluteFill,
        styles.edge,
        { backgroundColor, transform: getDepthTransform(depth) },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  edge: { borderRadius: RADII.poster, opacity: 0.35, transformOrigin: 'bottom' },
});
