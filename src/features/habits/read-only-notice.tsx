import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { selectIsProUnconfirmed, selectMustChooseFour } from '@/stores/entitlement-selectors';
import { useAppState } from '@/stores/runtime-context';

/** Explains why habits beyond the free limit are read-only, and offers the next step. */
export function ReadOnlyNotice({ title }: { title: string }): ReactNode {
  const router = useRouter();
  const isProUnconfirmed = useAppState(selectIsProUnconfirmed);
  const mustChooseFour = useAppState(selectMustChooseFour);

  if (isProUnconfirmed) {
    return (
      <Notice
        icon="lock"
        title={title}
        message="We haven’t been able to confirm Pro for over a week. Open Sundeck while you’re online and everything comes back."
      />
    );
  }
  return (
    <Notice
      icon="lock"
      title={title}
      message="The free deck holds four habits. The others keep their history and streaks."
      action={
        mustChooseFour
          ? { label: 'Choose four', onPress: () => router.navigate('/choose-four') }
          : { label: 'See Pro', onPress: () => router.navigate('/pro') }
      }
    />
  );
}
