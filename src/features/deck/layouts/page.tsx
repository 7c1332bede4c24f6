import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { getPhysicalPadding } from '@/components/ui/physical-direction';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/theme';

/** In a shorter window, the gaps shrink to leave more room for the card. */
const MIN_REGULAR_HEIGHT = 700;

interface PageProps {
  insets: EdgeInsets;
  /** Sets the size of the page. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A centred column that does not scroll, so its buttons keep their positions. */
export function Page({ insets, style, children }: PageProps): ReactNode {
  const gap = useWindowDimensions().height < MIN_REGULAR_HEIGHT ? SPACING.sm : SPACING.lg;
  const verticalPadding = { paddingTop: insets.top, paddingBottom: insets.bottom };

  return (
    <View style={[verticalPadding, getPhysicalPadding(insets.left, insets.right), style]}>
      <View style={[styles.column, { gap }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
});
