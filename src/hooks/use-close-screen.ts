import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the first screen when a deep link opened this one. */
export function useCloseScreen(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
