import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../domain/profile';
import { describeSource } from '../i18n/profileText';
import { Badge } from './Badge';
import { Row } from './Row';

export const SOURCE_STATUS_STYLES = {
  verified: { tone: 'run', icon: 'checkmark-circle' },
  reported: { tone: 'estimate', icon: 'chatbubble-ellipses' },
  outdated: { tone: 'primary', icon: 'time' },
} as const;

interface SourceBadgesProps {
  /** Null for a personal goal. */
  source: Pick<Profile, 'sourceStatus' | 'sourceDate'> | null;
  exactness: Profile['exactness'];
}

export function SourceBadges({ source, exactness }: SourceBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      {source && (
        <Badge label={describeSource(source, t)} {...SOURCE_STATUS_STYLES[source.sourceStatus]} />
      )}
      <Badge label={t(`common.exactness.${exactness}`)} />
    </Row>
  );
}
