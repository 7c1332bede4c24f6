import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ProScreen } from '@/features/paywall/pro-screen';
import { useCloseScreen } from '@/hooks/use-close-screen';

export default function ProRoute(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const router = useRouter();
  const closeScreen = useCloseScreen();

  return (
    <ProScreen
      onUpgrade={next === 'new-habit' ? () => router.replace('/habit/new') : closeScreen}
    />
  );
}
