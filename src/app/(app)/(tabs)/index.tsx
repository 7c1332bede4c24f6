import type { ReactNode } from 'react';

import { TodayScreen } from '@/features/deck/today-screen';
import { MilestoneCelebration } from '@/features/trends/milestone-celebration';

export default function TodayRoute(): ReactNode {
  return <TodayScreen overlay={<MilestoneCelebration />} />;
}
