import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { BeepStartStatus } from './useBeepStart';

interface StartFooterProps {
  label: string;
  status: BeepStartStatus;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The start button of a setup screen, below the reason why its last attempt failed. */
export function StartFooter({
  label,
  status,
  isDisabled,
  onPress,
}: StartFooterProps): ReactElement {
  const { t } = useTranslation();
  const isStarting = status === 'starting';
  return (
    <>
      {status === 'failed' && (
        <Notice
          kind="error"
          title={t('beep.startFailed.title')}
          message={t('beep.startFailed.message')}
        />
      )}
      <Button
        label={isStarting ? t('beep.preparing') : label}
        isBusy={isStarting}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}
