import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { CenteredContent } from '../../../components/CenteredContent';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/Icon';
import { QueryFallback } from '../../../components/QueryFallback';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SessionBadge } from '../../../components/SessionBadge';
import type { Session, SessionRecord } from '../../../domain/session';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSessionRecord } from '../../../hooks/useSessionRecord';
import { useWriteAction } from '../../../hooks/useWriteAction';
import type { RootScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { RhythmSummary } from './beep/RhythmSummary';
import { TestSummary } from './beep/TestSummary';
import { RunSummary } from './run/RunSummary';

export function SessionSummaryScreen({
  navigation,
  route,
}: RootScreenProps<'SessionSummary'>): ReactElement {
  const { t } = useTranslation();
  const query = useSessionRecord(route.params.sessionId);
  const closeSummary = (): void => navigation.goBack();
  return (
    <Screen footer={<Button label={t('common.done')} onPress={closeSummary} />}>
      {query.status !== 'ready' && <QueryFallback query={query} />}
      {query.status === 'ready' && query.data && (
        <>
          <SummaryBar session={query.data.session} onDeleted={closeSummary} />
          <SummaryBody {...query.data} />
        </>
      )}
      {query.status === 'ready' && !query.data && (
        <CenteredContent>
          <EmptyState
            illustration={<IconTile name="trash-outline" tone="neutral" />}
            title={t('common.summary.missingTitle')}
            message={t('common.summary.missingMessage')}
          />
        </CenteredContent>
      )}
    </Screen>
  );
}

function SummaryBar(props: { session: Session; onDeleted: () => void }): ReactElement {
  const { session, onDeleted } = props;
  const { t } = useTranslation();
  const { confirmAndDelete } = useWriteAction();
  const deleteSession = useAppStore('userData', (state) => state.deleteSession);

  const deleteQuestion = {
    title: t('common.summary.deleteTitle'),
    message: t('common.summary.deleteMessage'),
  };

  return (
    <View style={styles.bar}>
      <Row style={styles.badges}>
        <SessionBadge session={session} />
        {session.interrupted && <Badge label={t('common.summary.interrupted')} icon="pause" />}
      </Row>
      <IconButton
        label={t('common.summary.delete')}
        icon="trash-outline"
        onPress={() =>
          confirmAndDelete(deleteQuestion, () => deleteSession(session).then(onDeleted))
        }
      />
    </View>
  );
}

function SummaryBody({ session, track }: SessionRecord): ReactElement {
  switch (session.kind) {
    case 'run':
      return <RunSummary run={session} track={track} />;
    case 'beepRhythm':
      return <RhythmSummary rhythm={session} />;
    case 'formalTest':
      return <TestSummary test={session} />;
  }
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm },
  badges: { flex: 1 },
});
