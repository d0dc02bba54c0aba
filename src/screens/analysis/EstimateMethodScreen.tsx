import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { GroupLabel } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { MessageCard } from '../../components/MessageCard';
import { Footnote, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenTitle } from '../../hooks/useScreenTitle';

/** On the standard 20 m test. estimate.test.ts checks these levels. */
const EXAMPLE = { speedKmh: 14, level: 12, lowerLevel: 8 };

const STEPS = [
  { key: 'runs', icon: 'walk', tone: 'run' },
  { key: 'level', icon: 'analytics', tone: 'estimate' },
  { key: 'turns', icon: 'swap-horizontal', tone: 'estimate' },
  { key: 'confidence', icon: 'layers', tone: 'estimate' },
] as const;

const LIMITS = ['effort', 'turning', 'gps', 'separate'] as const;

export function EstimateMethodScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  useScreenTitle(t('analysis.method.title'));
  const example = { ...EXAMPLE, pace: formatter.formatPace(EXAMPLE.speedKmh).text };
  return (
    <Screen>
      <Notice
        kind="warning"
        title={t('analysis.method.notice.title')}
        message={t('analysis.method.notice.message')}
      />
      <GroupLabel title={t('analysis.method.stepsTitle')} />
      {STEPS.map(({ key, icon, tone }) => (
        <MessageCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`analysis.method.steps.${key}.title`)}
          message={t(`analysis.method.steps.${key}.text`, example)}
        />
      ))}
      <GroupLabel title={t('analysis.method.limitsTitle')} />
      <RowCard>
        {LIMITS.map((key) => (
          <ListRow
            key={key}
            title={t(`analysis.method.limits.${key}.title`)}
            subtitle={t(`analysis.method.limits.${key}.text`)}
          />
        ))}
      </RowCard>
      <Footnote text={t('analysis.method.source')} />
    </Screen>
  );
}
