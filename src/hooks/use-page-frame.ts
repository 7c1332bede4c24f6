import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';

/** Margins that confine a full-window view to one side of a fold. Empty without a fold. */
export type PageFrame = Pick<ViewStyle, 'marginStart' | 'marginEnd' | 'marginTop'>;

export const PageFrameContext = createContext<PageFrame>({});

export function usePageFrame(): PageFrame {
  return use(PageFrameContext);
}
