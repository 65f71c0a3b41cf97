import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

export function MotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={reduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
