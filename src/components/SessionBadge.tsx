import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '../domain/session';
import { joinFacts } from '../i18n/joinFacts';
import { Badge } from './Badge';
import { EVIDENCE_STYLES } from './evidence';

/** The kind of a session, with its mode or its exactness. */
export function SessionBadge({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const qualifier =
    session.kind === 'run'
      ? t(`common.mode.${session.workout.mode}`)
      : t(
          `common.exactness.${session.kind === 'formalTest' ? 'EXACT' : session.workout.exactness}`,
        );
  const label = joinFacts([t(`common.evidence.${session.kind}`), qualifier]);
  return <Badge label={label} {...EVIDENCE_STYLES[session.kind]} />;
}
