import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { reportError } from '../../services/reportError';
import { ChoiceRow } from './ChoiceRow';

const VOLUMES = [0.25, 0.5, 0.75, 1];

export function SoundCard(): ReactElement {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { settings, changeSettings } = useSettings();
  const [hasBeepFailed, setHasBeepFailed] = useState(false);

  function playBeep(): void {
    setHasBeepFailed(false);
    audio.playSound('shuttle', settings.volume).catch((error: unknown) => {
      reportError('Test beep failed', error);
      setHasBeepFailed(true);
    });
  }

  return (
    <RowCard>
      <ToggleRow
        title={t('settings.sound.beeps')}
        subtitle={t('settings.sound.beepsHint')}
        isOn={settings.beepsEnabled}
        onChange={(beepsEnabled) => changeSettings({ beepsEnabled })}
      />
      <ToggleRow
        title={t('settings.sound.spokenLevels')}
        subtitle={t('settings.sound.spokenLevelsHint')}
        isOn={settings.spokenLevelsEnabled}
        onChange={(spokenLevelsEnabled) => changeSettings({ spokenLevelsEnabled })}
      />
      <ChoiceRow
        label={t('settings.sound.volume')}
        hint={t('settings.sound.volumeHint')}
        options={VOLUMES.map((volume) => ({
          value: volume,
          label: t('settings.sound.percent', { value: volume * 100 }),
        }))}
        value={settings.volume}
        onChange={(volume) => changeSettings({ volume })}
      >
        {hasBeepFailed && (
          <Notice
            kind="error"
            title={t('settings.sound.failedTitle')}
            message={t('settings.sound.failedMessage')}
          />
        )}
        <Button label={t('settings.sound.play')} variant="secondary" onPress={playBeep} />
      </ChoiceRow>
    </RowCard>
  );
}
