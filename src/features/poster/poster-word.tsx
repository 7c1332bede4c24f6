import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorName } from '@/constants/theme';

const LINE_HEIGHT_EM = 1.25;
const LETTER_SPACING_EM = -0.02;

/** Room for glyphs that extend past the line box, such as stacked diacritics. */
const OVERHANG_EM = 0.2;

/** Wider than any 12 graphemes, so that the text reports its natural width. */
const UNCONSTRAINED_WIDTH = 10_000;

interface PosterWordProps {
  word: string;
  /** The size of a word that fits. A wider word shrinks. */
  fontSize?: number;
  color?: ColorName;
}

/**
 * The headline word on one line, in a parent with a definite width. The size comes from the
 * measured text, so it holds for every script and fallback font, and the line height follows it.
 */
export function PosterWord({
  word,
  fontSize: maxFontSize = 72,
  color = 'posterText',
}: PosterWordProps): ReactNode {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [measurement, setMeasurement] = useState({ word: '', widthEm: 0 });

  const fittingFontSize = availableWidth / measurement.widthEm;
  const fontSize = Math.min(maxFontSize, Math.max(1, Math.floor(fittingFontSize)));
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);
  const overhang = Math.ceil(fontSize * OVERHANG_EM);

  function measureFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setAvailableWidth(layout.width);
  }

  // One measurement for each word: measuring again after every resize could oscillate.
  function measureText({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && measurement.word !== word) {
      setMeasurement({ word, widthEm: layout.width / fontSize });
    }
  }

  return (
    <View
      onLayout={measureFrame}
      style={[styles.frame, { height: lineHeight + 2 * overhang, marginVertical: -overhang }]}
    >
      <View style={[styles.line, { top: overhang }]}>
        <AppText
          variant="display"
          color={color}
          allowFontScaling={false}
          onLayout={measureText}
          style={{
            fontSize,
            lineHeight,
            letterSpacing: fontSize * LETTER_SPACING_EM,
            paddingEnd: overhang / 2,
          }}
        >
          {word}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', overflow: 'hidden' },
  line: { position: 'absolute', start: 0, width: UNCONSTRAINED_WIDTH, flexDirection: 'row' },
});
