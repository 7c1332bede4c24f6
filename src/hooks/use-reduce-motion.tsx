import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(false);

export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}

/** Returns the system's reduce-motion setting, and follows changes while the app runs. */
export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
