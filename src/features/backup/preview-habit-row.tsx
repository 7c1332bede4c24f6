import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { WeekdayPicker } from '@/components/ui/weekday-picker';
import { RADII, SPACING } from '@/constants/theme';
import type { HabitPreview } from '@/domain/backup/import-preview';
import { weekdayMaskSchema } from '@/domain/records';
import type { WeekdayMask } from '@/domain/weekdays';
import { SceneImage } from '@/features/poster/scene-image';
import { formatCount } from '@/formatting/count-text';
import { formatWeekdays } from '@/formatting/date-text';
import { useCalendarPreferences } from '@/hooks/use-calendar-preferences';

const STATUS_TEXTS: Record<HabitPreview['status'], string> = {
  new: 'New on this device',
  paused: 'Paused',
  archived: 'Archived',
  existing: 'Adds to your habit',
};

interface PreviewHabitRowProps {
  habit: HabitPreview;
  /** Null when the habit's weekdays cannot be chosen. */
  weekdays: WeekdayMask | null;
  onChangeWeekdays: (weekdays: WeekdayMask) => void;
  isReadOnly: boolean;
}

export function PreviewHabitRow({
  habit,
  weekdays,
  onChangeWeekdays,
  isReadOnly,
}: PreviewHabitRowProps): ReactNode {
  const { firstWeekdayIndex } = useCalendarPreferences();
  const [isEditing, setIsEditing] = useState(false);
  const detail =
    weekdays === null ? STATUS_TEXTS[habit.status] : formatWeekdays(weekdays, firstWeekdayIndex);
  const rowContent = {
    label: habit.title,
    description: `${formatCount(habit.completionCount, 'completion')}\n${detail}`,
    leading: <SceneImage sceneId={habit.sceneId} style={styles.thumbnail} />,
  };
  if (weekdays === null || isReadOnly) return <ListRow {...rowContent} />;

  function saveWeekdays(nextWeekdays: WeekdayMask): void {
    onChangeWeekdays(nextWeekdays);
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        {...rowContent}
        accessibilityLabel={`Change days for ${habit.title}`}
        trailing={<Icon name="pencil" size={20} color="textSecondary" />}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={habit.title}
        message="On which days should its card be in your deck?"
        onClose={() => setIsEditing(false)}
      >
        <WeekdayForm initialWeekdays={weekdays} onSave={saveWeekdays} />
        <Button label="Cancel" variant="text" onPress={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}

interface WeekdayFormProps {
  initialWeekdays: WeekdayMask;
  onSave: (weekdays: WeekdayMask) => void;
}

function WeekdayForm({ initialWeekdays, onSave }: WeekdayFormProps): ReactNode {
  const [weekdays, setWeekdays] = useState(initialWeekdays);
  const error = v.safeParse(weekdayMaskSchema, weekdays).issues?.[0].message;

  function submitWeekdays(): void {
    if (!error) onSave(weekdays);
  }

  return (
    <>
      <WeekdayPicker value={weekdays} onChange={setWeekdays} />
      <FieldError message={error} />
      <Button label="Save days" onPress={submitWeekdays} style={styles.saveButton} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 60, borderRadius: RADII.thumbnail },
  saveButton: { marginTop: SPACING.lg },
});
