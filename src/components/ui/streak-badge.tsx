import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatStreak } from '@/formatting/count-text';

import { Badge } from './badge';

interface StreakBadgeProps {
  streak: number;
  isPaused?: boolean;
}

export function StreakBadge({ streak, isPaused = false }: StreakBadgeProps): ReactNode {
  return (
    <View accessible role="img" aria-label={formatStreak(streak)}>
      <Badge
        icon={isPaused ? 'pause' : 'flame'}
        label={String(streak)}
        tone={isPaused || streak === 0 ? 'muted' : 'warm'}
      />
    </View>
  );
}
