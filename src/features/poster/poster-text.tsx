import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING, type TextVariant } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';

import { PosterScrim } from './poster-scrim';
import { PosterWord } from './poster-word';

interface TextSize {
  wordFontSize: number;
  lineVariant: TextVariant;
  padding: number;
}

const SMALLEST_SIZE: TextSize = { wordFontSize: 42, lineVariant: 'label', padding: SPACING.lg };

const TEXT_SIZES: TextSize[] = [
  { wordFontSize: 72, lineVariant: 'posterLine', padding: SPACING.xl },
  { wordFontSize: 56, lineVariant: 'labelLarge', padding: 20 },
  SMALLEST_SIZE,
];

/** Text that would cover more of the available height takes the next smaller size. */
const MAX_HEIGHT_FRACTION = 0.58;

export interface PosterTextProps {
  sceneId: SceneId;
  word: string;
  line: string;
  /** Shown above the word. */
  status?: ReactNode;
}

/**
 * The word and the line, at the bottom of the available space. The line is never truncated: it
 * shrinks, and scrolls when even the smallest size overflows.
 */
export function PosterText({ sceneId, word, line, status }: PosterTextProps): ReactNode {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [heightsBySize, setHeightsBySize] = useState(new Map<TextSize, number>());

  const maxHeight = availableHeight * MAX_HEIGHT_FRACTION;
  const size =
    TEXT_SIZES.find((candidate) => (heightsBySize.get(candidate) ?? 0) <= maxHeight) ??
    SMALLEST_SIZE;
  const isOverflowing = (heightsBySize.get(size) ?? 0) > availableHeight;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setAvailableHeight(layout.height);
      }}
      style={styles.container}
    >
      <PosterScrim sceneId={sceneId} fadeHeight={size.wordFontSize} style={styles.scrim}>
        <ScrollView
          scrollEnabled={isOverflowing}
          persistentScrollbar={isOverflowing}
          style={styles.viewport}
        >
          <View
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.height > 0)
                setHeightsBySize(new Map(heightsBySize).set(size, layout.height));
            }}
            style={{ padding: size.padding, paddingTop: SPACING.xs }}
          >
            {status}
            <PosterWord word={word} fontSize={size.wordFontSize} />
            <AppText
              testID="poster-line"
              variant={size.lineVariant}
              color="posterText"
              style={styles.line}
            >
              {line}
            </AppText>
          </View>
        </ScrollView>
      </PosterScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  viewport: { flexGrow: 0 },
  // The line is English, also when it starts with a name in a right-to-left script.
  line: { writingDirection: 'ltr' },
  scrim: { flexShrink: 1 },
});
