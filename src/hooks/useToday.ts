import { useSyncExternalStore } from 'react';

import { getCalendarDate, type CalendarDate } from '../domain/calendar';
import { useServices } from './useServices';

/** Returns the local date. It is read again on each render and on return to the foreground. */
export function useToday(): CalendarDate {
  const { clock, appState } = useServices();
  return useSyncExternalStore(appState.subscribe, () => getCalendarDate(clock.getWallTimeMs()));
}
