import { useRouter } from 'expo-router';

import { getMilestoneId, type Milestone } from '@/domain/milestones';

/** Returns a function that opens the share preview of a milestone. */
export function useOpenMilestone(): (milestone: Milestone) => void {
  const router = useRouter();
  return (milestone) =>
    router.navigate({ pathname: '/milestone', params: { milestoneId: getMilestoneId(milestone) } });
}
