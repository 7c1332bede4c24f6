import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_800ExtraBold } from '@expo-google-fonts/outfit/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FONTS } from '@/constants/theme';
import { useAppState } from '@/stores/runtime-context';

import { NewerDataScreen, UnreadableDataScreen } from './load-failure-screens';

const FONT_FILES = {
  [FONTS.display]: Fraunces_600SemiBold,
  [FONTS.bold]: Outfit_800ExtraBold,
  [FONTS.semibold]: Outfit_600SemiBold,
  [FONTS.medium]: Outfit_500Medium,
};

/** Keeps the splash screen up until `children` can render, or a load failure can be explained. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const loadStatus = useAppState((state) => state.loadStatus);
  // After a font error, text is drawn in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (loadStatus === 'unreadable') return <UnreadableDataScreen />;
  if (loadStatus === 'newerSchema') return <NewerDataScreen />;
  return children;
}
