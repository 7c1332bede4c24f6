import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

export const PageFrameContext = createContext<ViewStyle>({});

/** Returns margins that keep a full-window overlay clear of the side safe areas and of a fold. */
export function usePageFrame(): ViewStyle {
  return use(PageFrameContext);
}
