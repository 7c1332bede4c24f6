import { useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { getTextError, nameSchema } from '@/domain/text-fields';
import { PosterHero } from '@/features/poster/poster-hero';
import { createProfile } from '@/stores/profile-actions';
import { useAppState, useRuntime } from '@/stores/runtime-context';

import { useNameDraft } from './name-draft';
import { StepTitle } from './step-title';

export function NameStepScreen(): ReactNode {
  const runtime = useRuntime();
  const router = useRouter();
  const hasHabits = useAppState((state) => state.catalog.habits.length > 0);
  const { firstName, setFirstName } = useNameDraft();
  const scrollRef = useRef<ScrollView>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getTextError(nameSchema, firstName);

  function submitName(): void {
    setHasSubmitted(true);
    if (error) {
      scrollRef.current?.scrollToEnd({ animated: false });
      return;
    }
    Keyboard.dismiss();
    if (hasHabits) createProfile(runtime, firstName);
    else router.navigate('/onboarding/first-habit');
  }

  return (
    <Screen
      hero={
        <PosterHero
          sceneId="trail"
          word="Sundeck"
          wordFontSize={58}
          caption="Your habits, one card at a time."
          style={styles.hero}
        />
      }
      footer={
        <>
          <Button label="Continue" onPress={submitName} />
          <Button
            label="I already use Sundeck"
            variant="text"
            onPress={() => router.navigate('/onboarding/returning')}
          />
        </>
      }
      scrollRef={scrollRef}
    >
      <StepTitle text="What should we call you?" />
      <TextField
        label="First name"
        value={firstName}
        error={hasSubmitted ? error : null}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setFirstName}
        onSubmitEditing={submitName}
      />
      <View style={styles.privacyNote}>
        <Icon name="lock" size={17} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
          No account. No ads. No tracking.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The scene takes nearly all free height, so it is what shrinks when the keyboard opens.
  hero: { flexGrow: 100, gap: 0 },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  privacyText: { flex: 1 },
});
