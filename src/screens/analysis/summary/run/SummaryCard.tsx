import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';

interface SummaryCardProps {
  title: string;
  /** A unit or a count at the end of the title row. */
  caption: string;
  children: ReactNode;
}

export function SummaryCard({ title, caption, children }: SummaryCardProps): ReactElement {
  return (
    <Card title={title} accessory={<AppText color="textSecondary">{caption}</AppText>}>
      {children}
    </Card>
  );
}
