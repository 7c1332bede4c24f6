import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProBadge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { Voice } from '@/domain/records';
import type { SceneId } from '@/domain/scenes';
import { SceneImage } from '@/features/poster/scene-image';
import { VOICE_NAMES } from '@/formatting/voice-text';
import { useTheme } from '@/hooks/use-theme';

const VOICE_SCENE_IDS: Record<Voice, SceneId> = {
  gentle: 'lake',
  balanced: 'trail',
  direct: 'summit',
  savage: 'dunes',
};

interface VoiceOptionProps {
  voice: Voice;
  sampleLine: string;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function VoiceOption({
  voice,
  sampleLine,
  isSelected,
  isLocked,
  onPress,
}: VoiceOptionProps): ReactNode {
  const { colors } = useTheme();
  const stateStyle = {
    backgroundColor: isSelected ? colors.accentContainer : colors.surface,
    borderColor: isSelected ? colors.accent : colors.border,
  };

  return (
    <Touchable
      role="radio"
      aria-label={VOICE_NAMES[voice]}
      aria-checked={isSelected}
      accessibilityHint={isLocked ? `Needs Sundeck Pro. ${sampleLine}` : sampleLine}
      onPress={onPress}
      style={[styles.option, stateStyle]}
    >
      <SceneImage sceneId={VOICE_SCENE_IDS[voice]} style={styles.scene} />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText variant="titleSmall">{VOICE_NAMES[voice]}</AppText>
          {isLocked && <ProBadge />}
          {isSelected && <Icon name="check" />}
        </View>
        <AppText variant="labelLarge">{`“${sampleLine}”`}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  scene: { width: 66, minHeight: 99, borderRadius: RADII.thumbnail },
  text: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
