import { useRouter } from 'expo-router';

import { announceMessage } from '@/components/ui/announcements';
import type { Habit } from '@/domain/records';
import { restoreHabit } from '@/stores/habit-actions';
import { useRuntime } from '@/stores/runtime-context';

/** Returns a function that restores `habit`, or opens the Pro screen at the free limit. */
export function useRestoreHabit(habit: Habit): () => void {
  const runtime = useRuntime();
  const router = useRouter();

  return () => {
    const isRestored = restoreHabit(runtime, habit.id);
    if (isRestored) announceMessage(`${habit.title} restored`);
    else router.navigate('/pro');
  };
}
