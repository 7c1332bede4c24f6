import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListGroup } from '@/components/ui/list-group';
import { Section } from '@/components/ui/section';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { SceneId } from '@/domain/scenes';
import { SceneImage } from '@/features/poster/scene-image';

interface EntrySectionProps {
  title: string;
  addLabel: string;
  onAdd: () => void;
  /** Shown while there are no rows. */
  prompt: { sceneId: SceneId; question: string; explanation: string };
  children: ReactNode[];
}

/** A titled list of supporters or goals, with its Add button and its empty state. */
export function EntrySection({
  title,
  addLabel,
  onAdd,
  prompt,
  children,
}: EntrySectionProps): ReactNode {
  return (
    <Section
      title={title}
      titleVariant="titleSmall"
      accessory={<IconButton icon="plus" label={addLabel} onPress={onAdd} />}
    >
      {children.length > 0 ? (
        <ListGroup>{children}</ListGroup>
      ) : (
        <Touchable
          aria-label={prompt.question}
          accessibilityHint={prompt.explanation}
          onPress={onAdd}
        >
          <Card style={styles.prompt}>
            <SceneImage sceneId={prompt.sceneId} style={styles.scene} />
            <View style={styles.text}>
              <AppText variant="button">{prompt.question}</AppText>
              <AppText variant="caption" color="textSecondary">
                {prompt.explanation}
              </AppText>
            </View>
          </Card>
        </Touchable>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', gap: SPACING.lg, padding: SPACING.md },
  scene: { width: 80, minHeight: 112, borderRadius: RADII.thumbnail },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
});
