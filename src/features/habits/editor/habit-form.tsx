import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { FormExitGuard } from '@/components/ui/form-exit-guard';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TitleBar } from '@/components/ui/title-bar';
import { WeekdayPicker } from '@/components/ui/weekday-picker';
import { SPACING } from '@/constants/theme';
import type { HabitInput } from '@/domain/habits';
import type { LocalTime } from '@/domain/time-zones';
import { SCENE_NAMES } from '@/features/poster/scene-names';
import { formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';
import { useReduceMotion } from '@/hooks/use-reduce-motion';

import {
  applyEdits,
  getDraftErrors,
  toHabitInput,
  type HabitDraft,
  type HabitEdits,
} from './habit-draft';
import { PosterFields } from './poster-fields';
import { ScenePicker } from './scene-picker';

/** How much of the form stays visible above an error that is scrolled into view. */
const ERROR_TOP_MARGIN = 240;

/** `submitted` lets the screen close without asking about edits, and `finished` closes it. */
export type FormStatus = 'editing' | 'submitted' | 'finished';

/** The fields that other features supply. */
export interface EditorFieldComponents {
  ReminderField: ComponentType<{
    value: LocalTime | null;
    onChange: (time: LocalTime | null) => void;
  }>;
  MotivationFields: ComponentType<{
    personId: string | null;
    reason: string;
    reasonError: string | null;
    onChangePersonId: (personId: string | null) => void;
    onChangeReason: (reason: string) => void;
  }>;
}

interface HabitFormProps extends EditorFieldComponents {
  title: string;
  /** The values of the fields that the user has not edited. */
  savedDraft: HabitDraft;
  status: FormStatus;
  /** Called only with valid input. */
  onSave: (input: HabitInput) => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function HabitForm({
  title,
  savedDraft,
  status,
  onSave,
  ReminderField,
  MotivationFields,
  children,
}: HabitFormProps): ReactNode {
  const { firstWeekdayIndex } = useCalendarPreferences();
  const isMotionReduced = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  const weekdaysBottomRef = useRef(0);
  const reasonBottomRef = useRef(0);
  const [edits, setEdits] = useState<HabitEdits>({});
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);

  const draft = applyEdits(savedDraft, edits);
  const errors = getDraftErrors(draft);
  const visibleErrors = failedSubmitCount > 0 ? errors : null;

  const scrollToFirstError = useEffectEvent(() => {
    const fieldBottom = errors?.weekdays ? weekdaysBottomRef.current : reasonBottomRef.current;
    const offset = errors?.title || errors?.word ? 0 : fieldBottom - ERROR_TOP_MARGIN;
    scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
  });

  // In an effect, because an error below the last field must be rendered to be reachable.
  useEffect(() => {
    if (failedSubmitCount > 0) scrollToFirstError();
  }, [failedSubmitCount]);

  function editDraft(newEdits: HabitEdits): void {
    setEdits((previousEdits) => ({ ...previousEdits, ...newEdits }));
  }

  function submitDraft(): void {
    if (status !== 'editing') return;
    Keyboard.dismiss();
    if (errors) {
      playHaptic('warning');
      setFailedSubmitCount(failedSubmitCount + 1);
    } else {
      onSave(toHabitInput(draft));
    }
  }

  return (
    <Screen
      header={<TitleBar title={title} isModal />}
      footer={<Button label="Save" onPress={submitDraft} />}
      scrollRef={scrollRef}
    >
      <PosterFields draft={draft} errors={visibleErrors} onEdit={editDraft} />
      <Section title="Scene" accessory={<SectionValue text={SCENE_NAMES[draft.sceneId]} />}>
        <ScenePicker value={draft.sceneId} onChange={(sceneId) => editDraft({ sceneId })} />
      </Section>
      <View onLayout={(event) => (weekdaysBottomRef.current = getBottomEdge(event))}>
        <Section
          title="Days"
          accessory={
            <SectionValue text={formatWeekdays(draft.weekdays, firstWeekdayIndex) || 'None'} />
          }
        >
          <WeekdayPicker value={draft.weekdays} onChange={(weekdays) => editDraft({ weekdays })} />
          <FieldError message={visibleErrors?.weekdays} />
        </Section>
      </View>
      <ReminderField
        value={draft.reminderTime}
        onChange={(reminderTime) => editDraft({ reminderTime })}
      />
      <View
        onLayout={(event) => (reasonBottomRef.current = getBottomEdge(event))}
        style={styles.motivation}
      >
        <MotivationFields
          personId={draft.personId}
          reason={draft.reason}
          reasonError={visibleErrors?.reason ?? null}
          onChangePersonId={(personId) => editDraft({ personId })}
          onChangeReason={(reason) => editDraft({ reason })}
        />
      </View>
      {children}
      <FormExitGuard
        hasChanges={status === 'editing' && !shallow(draft, savedDraft)}
        isFinished={status === 'finished'}
      />
    </Screen>
  );
}

function getBottomEdge({ nativeEvent: { layout } }: LayoutChangeEvent): number {
  return layout.y + layout.height;
}

function SectionValue({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  motivation: { gap: SPACING.lg },
});
