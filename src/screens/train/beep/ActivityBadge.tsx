import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import type { BeepSetup } from '../../../domain/beep/beepSession';
import type { Exactness } from '../../../domain/protocol';
import { joinFacts } from '../../../i18n/joinFacts';

interface ActivityBadgeProps {
  kind: BeepSetup['kind'];
  exactness: Exactness;
}

/** Labels a session that is being set up or played, such as "Formal Test · EXACT". */
export function ActivityBadge({ kind, exactness }: ActivityBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = joinFacts([t(`common.activity.${kind}`), t(`common.exactness.${exactness}`)]);
  return <Badge label={label} {...EVIDENCE_STYLES[kind]} />;
}
