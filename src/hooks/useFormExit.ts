import { useEffect, useEffectEvent, useState } from 'react';

import type { Confirmation } from '../services/dialog';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Guards a form's unsaved input. Returns a function to call once the form is saved, which lifts
 * the guard and then calls `onExit`.
 */
export function useFormExit(
  isDirty: boolean,
  onExit: () => void,
  question?: Confirmation,
): () => void {
  const [isFinished, setIsFinished] = useState(false);
  const handleExit = useEffectEvent(onExit);
  useDiscardGuard(isDirty && !isFinished, question);
  useEffect(() => {
    if (isFinished) handleExit();
  }, [isFinished]);
  return () => setIsFinished(true);
}
