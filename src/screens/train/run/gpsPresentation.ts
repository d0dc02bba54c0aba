import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { reportError } from '../../../services/reportError';
import type { GpsStatus } from '../../../stores/run/gpsMonitor';
import type { Tone } from '../../../theme/colors';

interface GpsStyle {
  tone: Tone;
  icon: IconName;
  /** True when no fix can arrive until the user changes something. */
  isTimeOnly: boolean;
}

const PENDING_STYLE: GpsStyle = { tone: 'neutral', icon: 'navigate-outline', isTimeOnly: false };
const DEGRADED_STYLE: GpsStyle = { tone: 'estimate', icon: 'navigate-outline', isTimeOnly: false };
const TIME_ONLY_STYLE: GpsStyle = { tone: 'estimate', icon: 'stopwatch-outline', isTimeOnly: true };

export const GPS_STYLES: Record<GpsStatus, GpsStyle> = {
  good: { tone: 'run', icon: 'navigate', isTimeOnly: false },
  checking: PENDING_STYLE,
  searching: PENDING_STYLE,
  noFix: DEGRADED_STYLE,
  weak: DEGRADED_STYLE,
  lost: DEGRADED_STYLE,
  undetermined: TIME_ONLY_STYLE,
  denied: TIME_ONLY_STYLE,
  servicesOff: TIME_ONLY_STYLE,
  approximate: TIME_ONLY_STYLE,
  failed: TIME_ONLY_STYLE,
};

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
