import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { reportError } from '../../../services/reportError';
import type { GpsStatus } from '../../../stores/run/gpsMonitor';
import { GPS_STYLES } from './gpsStyles';

/** Returns what the user can do about `status`, or undefined when only waiting helps. */
export function useGpsAction(status: GpsStatus): { label: string; onPress(): void } | undefined {
  const { t } = useTranslation();
  const { location, dialog } = useServices();
  const requestLocationAccess = useAppStore('run', (state) => state.requestLocationAccess);
  const refreshGps = useAppStore('run', (state) => state.refreshGps);

  function openSettings(): void {
    location.openSettings().catch((error: unknown) => {
      reportError('Opening the system settings failed', error);
      dialog.alert({
        title: t('run.settingsFailed.title'),
        message: t('run.settingsFailed.message'),
        closeLabel: t('common.close'),
      });
    });
  }

  if (status === 'undetermined') {
    return { label: t('run.allowLocation'), onPress: () => void requestLocationAccess() };
  }
  if (status === 'failed') return { label: t('common.retry'), onPress: () => void refreshGps() };
  if (!GPS_STYLES[status].isTimeOnly) return undefined;
  return { label: t('run.openSettings'), onPress: openSettings };
}
