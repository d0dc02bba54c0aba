import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { type Requirement } from '../../../domain/goal';
import { getTarget } from '../../../domain/profile';
import { compareScores } from '../../../domain/score';
import { useFormatter } from '../../../hooks/useFormatter';
import { getProtocol } from '../../../library/library';

/** Warns when the typed target is lower than the profile's. */
export function LowTargetNotice({
  requirement,
}: {
  requirement: Requirement;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { source, rhythmProtocolId, notation } = requirement;
  if (!source || compareScores(getTarget(requirement), source.target) >= 0) return null;
  return (
    <Notice
      kind="warning"
      title={t('goals.editor.belowSource')}
      message={t('goals.editor.sourceFigure', {
        meaning: t(`common.targetMeaning.${source.targetMeaning}`),
        score: formatter.formatScore(getProtocol(rhythmProtocolId), source.target, notation).text,
      })}
    />
  );
}
