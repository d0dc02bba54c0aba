import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReduceMotionContext = createContext(false);

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}

/** Subscribes to the system setting. The root calls it once and provides the value. */
export function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}
