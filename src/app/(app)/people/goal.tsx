import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GoalEditor } from '@/features/people/goal-editor';

export default function GoalRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <GoalEditor key={id} goalId={id} />;
}
