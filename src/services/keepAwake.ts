import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { reportError } from './reportError';

export interface KeepAwakeService {
  /** Prevents the automatic screen lock until the returned function is called. */
  acquire(): () => void;
}

export function createKeepAwakeService(): KeepAwakeService {
  let tagCount = 0;
  const handleError = (error: unknown): void => reportError('Keep-awake change failed', error);
  return {
    acquire() {
      // Tags are not reference-counted, so each holder needs its own.
      const tag = `turnline-${tagCount++}`;
      activateKeepAwakeAsync(tag).catch(handleError);
      return () => void deactivateKeepAwake(tag).catch(handleError);
    },
  };
}
