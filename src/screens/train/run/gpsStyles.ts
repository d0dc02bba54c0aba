import type { IconName } from '../../../components/Icon';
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
