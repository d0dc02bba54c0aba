import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import type { Trend } from '../../../hooks/useTrend';
import { CardLink } from '../CardLink';

interface RangeToggleProps {
  range: Trend['range'];
  /** True when the chart leaves out older sessions. */
  hasOlder: boolean;
  onToggle: () => void;
}

export function RangeToggle({ range, hasOlder, onToggle }: RangeToggleProps): ReactElement | null {
  const { t } = useTranslation();
  if (range === 'recent' && !hasOlder) return null;
  return (
    <>
      {range === 'extended' && hasOlder && (
        <AppText variant="caption" color="textSecondary">
          {t('analysis.range.truncated')}
        </AppText>
      )}
      <Divider />
      <CardLink
        label={t(range === 'recent' ? 'analysis.range.showOlder' : 'analysis.range.showRecent')}
        icon={range === 'recent' ? 'expand-outline' : 'contract-outline'}
        onPress={onToggle}
      />
    </>
  );
}
