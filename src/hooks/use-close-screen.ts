import { useRouter } from 'expo-router';

import { useAppState } from '@/stores/runtime-context';
import { selectIsOnboarded } from '@/stores/selectors';

/** Returns a function that goes back, or to the first screen when a deep link opened this one. */
export function useCloseScreen(): () => void {
  const router = useRouter();
  const firstScreenPath = useAppState(selectIsOnboarded) ? '/' : '/onboarding';
  return () => (router.canGoBack() ? router.back() : router.replace(firstScreenPath));
}
