import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HabitDetailScreen } from '@/features/habits/detail/habit-detail-screen';
import { MotivationCard } from '@/features/people/motivation-card';
import { HabitHistory } from '@/features/trends/habit-history';
import { HabitStats } from '@/features/trends/habit-stats';

export default function HabitDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <HabitDetailScreen
      habitId={id}
      stats={<HabitStats habitId={id} />}
      motivation={<MotivationCard habitId={id} />}
      history={<HabitHistory habitId={id} />}
    />
  );
}
