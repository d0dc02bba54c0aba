import { useNavigation } from '@react-navigation/native';

import type { RootNavigation } from '../navigation/routes';

/** Returns a function that opens the summary of a session. */
export function useOpenSession(): (sessionId: string) => void {
  const navigation = useNavigation<RootNavigation>();
  return (sessionId) => navigation.navigate('SessionSummary', { sessionId });
}
