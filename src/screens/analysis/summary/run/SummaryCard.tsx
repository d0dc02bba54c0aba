import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Row } from '../../../../components/Row';

interface SummaryCardProps {
  title: string;
  /** A unit or a count at the end of the title row. */
  caption: string;
  children: ReactNode;
}

export function SummaryCard({ title, caption, children }: SummaryCardProps): ReactElement {
  return (
    <Card>
      <Row isSpread>
        <AppText variant="headline" role="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{caption}</AppText>
      </Row>
      {children}
    </Card>
  );
}
