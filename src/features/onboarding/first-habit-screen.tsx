import { Redirect } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { HEIGHTS, RADII, SPACING } from '@/constants/theme';
import { suggestPoster } from '@/domain/habit-suggestions';
import {
  getTextError,
  MAX_LENGTHS,
  nameSchema,
  normalizeText,
  titleSchema,
} from '@/domain/text-fields';
import { EVERY_DAY } from '@/domain/weekdays';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useTextDraft } from '@/hooks/use-text-draft';
import { useTheme } from '@/hooks/use-theme';
import { createHabit } from '@/stores/habit-actions';
import { createProfile } from '@/stores/profile-actions';
import { useRuntime } from '@/stores/runtime-context';

import { useNameDraft } from './name-draft';
import { PosterPreview } from './poster-preview';
import { StepTitle } from './step-title';

const PRESET_TITLES = ['Walk', 'Read', 'Meditate', 'Train', 'Drink water', 'Sleep early'] as const;

export function FirstHabitScreen(): ReactNode {
  const runtime = useRuntime();
  const firstName = normalizeText(useNameDraft().firstName);
  const scrollRef = useRef<ScrollView>(null);
  const [presetTitle, setPresetTitle] = useState<string | null>(PRESET_TITLES[0]);
  const customTitle = useTextDraft(titleSchema);

  const title = presetTitle ?? customTitle.text;
  const { word, sceneId } = suggestPoster(title);

  function submitHabit(): void {
    if (presetTitle === null && !customTitle.validateText()) return;
    createHabit(runtime, {
      title,
      word,
      sceneId,
      weekdays: EVERY_DAY,
      reminderTime: null,
      personId: null,
      reason: null,
    });
    createProfile(runtime, firstName);
  }

  // A deep link can open this step before a name is entered.
  if (getTextError(nameSchema, firstName)) return <Redirect href="/onboarding" />;

  return (
    <Screen
      header={<StepHeader />}
      footer={
        <>
          <Button label="Add habit" onPress={submitHabit} />
          <Button
            label="Not now"
            variant="text"
            onPress={() => createProfile(runtime, firstName)}
          />
        </>
      }
      scrollRef={scrollRef}
    >
      <StepTitle text={`Pick your first habit, ${firstName}`} />
      <PosterPreview sceneId={sceneId} word={word || 'Begin'} caption={`Day one, ${firstName}.`} />
      <ChipGroup label="First habit">
        {PRESET_TITLES.map((preset) => (
          <Chip
            key={preset}
            label={preset}
            isSelected={preset === presetTitle}
            onPress={() => setPresetTitle(preset)}
          />
        ))}
        <Chip
          icon="plus"
          label="My own"
          isSelected={presetTitle === null}
          onPress={() => setPresetTitle(null)}
        />
      </ChipGroup>
      {presetTitle === null && (
        // The layout changes when the field or its error appears, and either must be in view.
        <View onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
          <TextField
            label="Title"
            value={customTitle.text}
            error={customTitle.error}
            lengthLimit={MAX_LENGTHS.title}
            placeholder="Play guitar"
            autoFocus
            returnKeyType="done"
            onChangeText={customTitle.setText}
          />
        </View>
      )}
    </Screen>
  );
}

function StepHeader(): ReactNode {
  const closeScreen = useCloseScreen();
  const { colors } = useTheme();
  const segmentStyle = [styles.segment, { backgroundColor: colors.success }];

  return (
    <View style={styles.header}>
      <IconButton icon="chevronLeft" label="Back" onPress={closeScreen} />
      <View accessible role="img" aria-label="Step 2 of 2" style={styles.segments}>
        <View style={segmentStyle} />
        <View style={segmentStyle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingEnd: HEIGHTS.target },
  segments: { flex: 1, flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  segment: { flex: 1, height: 6, borderRadius: RADII.full },
});
