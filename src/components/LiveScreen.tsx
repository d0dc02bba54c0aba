import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../hooks/useAppStore';
import { useKeepAwake } from '../hooks/useKeepAwake';
import type { RootNavigation } from '../navigation/routes';
import { ColorSchemeContext } from '../theme/useColors';
import { Notice } from './Notice';
import { Screen } from './Screen';

interface LiveScreenProps {
  children: ReactNode;
  footer: ReactNode;
}

/**
 * The frame of a live session: dark, awake, and with back navigation blocked. It leaves by itself
 * when the recording store reports that the session has ended.
 */
export function LiveScreen({ children, footer }: LiveScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const phase = useAppStore('recording', (state) => state.phase);
  const hasCheckpointError = useAppStore('recording', (state) => state.hasCheckpointError);
  const isActive = phase.status === 'live' || phase.status === 'saving';
  useKeepAwake();
  usePreventRemove(isActive, () => undefined);

  useEffect(() => {
    if (isActive) return;
    if (phase.status === 'idle') navigation.goBack();
    else if (phase.status === 'saved') {
      navigation.replace('SessionSummary', { sessionId: phase.record.session.id });
    } else navigation.replace('SessionEnd');
  }, [navigation, phase, isActive]);

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen footer={footer}>
        {hasCheckpointError && (
          <Notice
            kind="error"
            title={t('common.checkpointFailed.title')}
            message={t('common.checkpointFailed.message')}
          />
        )}
        {children}
      </Screen>
    </ColorSchemeContext>
  );
}
