import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { SPACING } from '@/constants/theme';
import { getVoiceSample } from '@/domain/lines/sample-lines';
import { VOICES, type Voice } from '@/domain/records';
import { selectLineStyle } from '@/stores/line-selectors';
import { updateProfile } from '@/stores/profile-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';
import { selectIsPro } from '@/stores/selectors';

import { VoiceOption } from './voice-option';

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
      <View role="radiogroup" aria-label="Voice" style={styles.options}>
        {VOICES.map((voice) => (
          <VoiceOption
            key={voice}
            voice={voice}
            sampleLine={getVoiceSample({ voice, firstName })}
            isSelected={voice === currentVoice}
            isLocked={!isPro && voice !== currentVoice}
            onPress={() => chooseVoice(voice)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
