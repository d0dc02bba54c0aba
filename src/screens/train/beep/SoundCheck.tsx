import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { reportError } from '../../../services/reportError';

/** Plays the two beeps of a session at the volume that the session will use. */
export function SoundCheck({ tone }: { tone: 'primary' | 'rhythm' }): ReactElement {
  const { t } = useTranslation();
  const { audio } = useServices();
  const volume = useAppStore('settings', (state) => state.settings.volume);
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');

  async function playBeeps(): Promise<void> {
    if (status === 'playing') return;
    setStatus('playing');
    try {
      await audio.playSound('shuttle', volume);
      await audio.playSound('level', volume);
      setStatus('idle');
    } catch (error) {
      reportError('Sound check failed', error);
      setStatus('failed');
    }
  }

  return (
    <>
      <RowCard>
        <ListRow
          title={t('beep.soundCheck.title')}
          subtitle={t('beep.soundCheck.message')}
          accessory={
            <Icon
              name={status === 'playing' ? 'volume-high' : 'play-circle'}
              size={40}
              color={tone}
            />
          }
          onPress={() => void playBeeps()}
        />
      </RowCard>
      {status === 'failed' && (
        <Notice
          kind="error"
          title={t('beep.soundCheck.failedTitle')}
          message={t('beep.soundCheck.failedMessage')}
        />
      )}
    </>
  );
}
