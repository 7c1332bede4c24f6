import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { OptionCard, OptionGroup } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { RADII } from '@/constants/theme';
import { getVoiceSample } from '@/domain/lines/sample-lines';
import { VOICES, type Voice } from '@/domain/records';
import type { SceneId } from '@/domain/scenes';
import { SceneImage } from '@/features/poster/scene-image';
import { VOICE_NAMES } from '@/formatting/voice-text';
import { selectLineStyle } from '@/stores/line-selectors';
import { updateProfile } from '@/stores/profile-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

const VOICE_SCENE_IDS: Record<Voice, SceneId> = {
  gentle: 'lake',
  balanced: 'trail',
  direct: 'summit',
  savage: 'dunes',
};

export function VoiceScreen(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const isPro = useAppState(selectIsPro);
  const { voice: currentVoice, firstName } = useAppState(selectLineStyle);

  function chooseVoice(voice: Voice): void {
    if (voice === currentVoice) return;
    if (isPro) updateProfile(runtime, { voice });
    else router.navigate('/pro');
  }

  return (
    <Screen header={<TitleBar title="Voice" />}>
      <AppText color="textSecondary">
        How should your cards talk to you? Change it whenever you like.
      </AppText>
      <OptionGroup label="Voice">
        {VOICES.map((voice) => (
          <OptionCard
            key={voice}
            title={VOICE_NAMES[voice]}
            description={`“${getVoiceSample({ voice, firstName })}”`}
            leading={<SceneImage sceneId={VOICE_SCENE_IDS[voice]} style={styles.scene} />}
            isSelected={voice === currentVoice}
            isLocked={!isPro && voice !== currentVoice}
            onPress={() => chooseVoice(voice)}
          />
        ))}
      </OptionGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { width: 66, height: 99, borderRadius: RADII.thumbnail },
});
