import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';

export const DIVIDER_WIDTH = 1;

/** A card of rows. Each row draws a divider on its top edge, and the group clips the first. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingVertical: 3 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_WIDTH },
});
