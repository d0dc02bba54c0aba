import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeading } from '../../../components/Heading';
import { getCalendarDate } from '../../../domain/calendar';
import type { Session } from '../../../domain/session';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';

interface SummaryHeadingProps {
  session: Session;
  title: string;
  /** The protocol or workout, shown between the start time and the device. */
  detail: string;
}

export function SummaryHeading({ session, title, detail }: SummaryHeadingProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const day = formatter.formatDay(getCalendarDate(session.startedAt), useToday());
  const startText = `${day}, ${formatter.formatTime(session.startedAt)}`;
  return (
    <PageHeading
      title={title}
      subtitle={joinFacts([startText, detail, t(`common.device.${session.device}`)])}
    />
  );
}
