import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { HEIGHTS, RADII } from '@/constants/theme';
import type { Person } from '@/domain/records';
import { truncateText } from '@/domain/text-fields';
import { useTheme } from '@/hooks/use-theme';
import { useAppState } from '@/stores/runtime-context';
import { selectHabitSummaries } from '@/stores/selectors';

import { RELATION_APPEARANCES } from './relations';

export function SupporterRow({ person }: { person: Person }): ReactNode {
  const router = useRouter();
  const { colors } = useTheme();
  const summaries = useAppState(selectHabitSummaries);
  const { label: relationLabel, avatarColor } = RELATION_APPEARANCES[person.relation];
  const habitTitles = summaries
    .filter(({ habit, status }) => habit.personId === person.id && status !== 'archived')
    .map(({ habit }) => habit.title);
  const habitText = habitTitles.length > 1 ? `${habitTitles.length} habits` : habitTitles[0];

  return (
    <ListRow
      label={person.name}
      description={habitText ? `${relationLabel} · ${habitText}` : relationLabel}
      leading={
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors[avatarColor] }]}>
          <AppText variant="button" allowFontScaling={false}>
            {truncateText(person.name.toUpperCase(), 1)}
          </AppText>
        </View>
      }
      onPress={() => router.navigate({ pathname: '/people/person', params: { id: person.id } })}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: HEIGHTS.target,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
