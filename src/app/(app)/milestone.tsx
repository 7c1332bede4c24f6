import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MilestoneScreen } from '@/features/trends/milestone-screen';

export default function MilestoneRoute(): ReactNode {
  const { milestoneId } = useLocalSearchParams<{ milestoneId?: string }>();
  return <MilestoneScreen milestoneId={milestoneId} />;
}
