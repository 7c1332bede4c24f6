import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Badge } from '@/components/ui/badge';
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

const STATUS_BADGES: Record<HabitPreview['status'], ReactNode> = {
  new: null,
  archived: <Badge label="Archived" tone="muted" />,
  existing: <Badge label="Merge" tone="accent" />,
};

interface PreviewHabitRowProps {
  habit: HabitPreview;
  /** Null when the habit's weekdays cannot be chosen. */
  weekdays: WeekdayMask | null;
  onChangeWeekdays: (weekdays: WeekdayMask) => void;
  isDisabled: boolean;
}

export function PreviewHabitRow({
  habit,
  weekdays,
  onChangeWeekdays,
  isDisabled,
}: PreviewHabitRowProps): ReactNode {
  const { firstWeekdayIndex } = useCalendarPreferences();
  const [isEditing, setIsEditing] = useState(false);
  const completionText = formatCount(habit.completionCount, 'completion');
  const thumbnail = <SceneImage sceneId={habit.sceneId} style={styles.thumbnail} />;

  if (weekdays === null) {
    return (
      <ListRow
        label={habit.title}
        description={completionText}
        leading={thumbnail}
        trailing={STATUS_BADGES[habit.status]}
      />
    );
  }

  function saveWeekdays(nextWeekdays: WeekdayMask): void {
    onChangeWeekdays(nextWeekdays);
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        label={habit.title}
        accessibilityLabel={`Change days for ${habit.title}`}
        description={`${completionText}\n${formatWeekdays(weekdays, firstWeekdayIndex)}`}
        leading={thumbnail}
        trailing={<Icon name="pencil" size={20} color="textSecondary" />}
        isDisabled={isDisabled}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isVisible={isEditing}
        title={habit.title}
        message="On which days should its card be in your deck?"
        onClose={() => setIsEditing(false)}
      >
        <WeekdayForm initialWeekdays={weekdays} onSave={saveWeekdays} />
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
