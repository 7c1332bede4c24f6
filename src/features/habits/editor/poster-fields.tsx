import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { MAX_LENGTHS, truncateText } from '@/domain/text-fields';
import { PosterTile } from '@/features/poster/poster-tile';
import { useTheme } from '@/hooks/use-theme';

import { useIsNarrowLayout } from '../use-is-narrow-layout';
import type { DraftErrors, HabitDraft, HabitEdits } from './habit-draft';

const PLACEHOLDER_WORD = 'Walk';

interface PosterFieldsProps {
  draft: HabitDraft;
  errors: DraftErrors | null;
  onEdit: (edits: HabitEdits) => void;
}

/** The title and the word, beside a live preview of the poster. */
export function PosterFields({ draft, errors, onEdit }: PosterFieldsProps): ReactNode {
  const { shadows } = useTheme();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      <View aria-hidden>
        <PosterTile
          sceneId={draft.sceneId}
          word={truncateText(draft.word, MAX_LENGTHS.word) || PLACEHOLDER_WORD}
          style={[styles.poster, isNarrow && styles.narrowPoster, { boxShadow: shadows.floating }]}
        />
      </View>
      <View style={styles.fields}>
        <TextField
          label="Title"
          value={draft.title}
          error={errors?.title}
          placeholder="Morning walk"
          returnKeyType="done"
          onChangeText={(title) => onEdit({ title })}
        />
        <TextField
          label="Word on the card"
          value={draft.word}
          error={errors?.word}
          lengthLimit={MAX_LENGTHS.word}
          placeholder={PLACEHOLDER_WORD}
          returnKeyType="done"
          onChangeText={(word) => onEdit({ word })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  poster: { width: 124, height: 176 },
  narrowPoster: { width: 96 },
  fields: { flex: 1, gap: SPACING.md },
});
