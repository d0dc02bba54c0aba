import { useEffect } from 'react';

import { useServices } from './useServices';

/** Keeps the display on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useEffect(() => keepAwake.acquire(), [keepAwake]);
}
