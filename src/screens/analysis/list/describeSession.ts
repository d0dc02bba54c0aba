import type { TFunction } from 'i18next';

import { formatDuration } from '../../../domain/duration';
import type { HistoryFilter } from '../../../domain/history';
import type { Notation } from '../../../domain/score';
import { getReachedScore, type RunSession, type Session } from '../../../domain/session';
import type { Formatter } from '../../../i18n/formatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { getProtocol } from '../../../library/library';

interface SessionDescription {
  value: string;
  /** A duration has no unit, so it needs an icon to not be read as a level and shuttle. */
  isDuration?: boolean;
  /** What `value` demonstrates. */
  meaning: string;
}

function describeRun(
  { distanceM, durationS, gpsQuality }: RunSession,
  t: TFunction,
  formatter: Formatter,
): SessionDescription {
  if (distanceM === null) {
    return {
      value: formatDuration(durationS),
      isDuration: true,
      meaning: t('analysis.meaning.timeOnlyRun'),
    };
  }
  return {
    value: formatter.formatDistance(distanceM).text,
    meaning: t(gpsQuality === 'good' ? 'analysis.meaning.run' : 'analysis.meaning.poorGpsRun'),
  };
}

/** Only a direct test has a score as its value. Under `estimate`, a run shows its best pace. */
export function describeSession(
  session: Session,
  { filter, goalNotation }: { filter: HistoryFilter; goalNotation: Notation | undefined },
  t: TFunction,
  formatter: Formatter,
): SessionDescription {
  switch (session.kind) {
    case 'formalTest': {
      const protocol = getProtocol(session.protocolId);
      const score = getReachedScore(session);
      // Beside a goal in stages, "6.7" alone would read as a count of stages.
      const needsLevel = session.notation !== 'levelShuttle' || goalNotation === 'stages';
      return {
        value: formatter.formatScore(protocol, score, session.notation).text,
        meaning: joinFacts([
          needsLevel && formatter.formatLevelShuttle(score),
          t('analysis.meaning.formalTest', { shuttleM: protocol.shuttleM }),
        ]),
      };
    }
    case 'beepRhythm':
      return {
        value: formatDuration(session.durationS),
        isDuration: true,
        meaning: t('analysis.meaning.beepRhythm'),
      };
    case 'run':
      if (filter !== 'estimate' || session.bestSustainedSpeedKmh === null) {
        return describeRun(session, t, formatter);
      }
      return {
        value: formatter.formatPace(session.bestSustainedSpeedKmh).text,
        meaning: t('analysis.meaning.eligibleRun'),
      };
  }
}
