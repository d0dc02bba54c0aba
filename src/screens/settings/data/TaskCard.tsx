import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { useAppStore } from '../../../hooks/useAppStore';
import { spacing } from '../../../theme/tokens';
import { BackupOutcomeNotice } from './BackupOutcomeNotice';

const APPEARANCES = {
  export: { icon: 'share-outline', tone: 'run', variant: 'primary' },
  pick: { icon: 'download-outline', tone: 'run', variant: 'secondary' },
  deleteAll: { icon: 'trash-outline', tone: 'primary', variant: 'plain' },
} as const;

interface TaskCardProps {
  task: keyof typeof APPEARANCES;
  onStart: () => Promise<void>;
  /** Disables the button, and replaces the card's message. */
  disabledReason?: string;
  children?: ReactNode;
}

/** One task of the Data screen: what it does, its last outcome and its button. */
export function TaskCard({ task, onStart, disabledReason, children }: TaskCardProps): ReactElement {
  const { t } = useTranslation();
  const activeTask = useAppStore('backup', (state) => state.activeTask);
  const { icon, tone, variant } = APPEARANCES[task];
  const isOtherTaskActive = activeTask !== null && activeTask !== task;
  return (
    <Card>
      <View style={styles.header}>
        <IconTile name={icon} tone={tone} />
        <AppText variant="headline" role="heading" style={styles.title}>
          {t(`settings.data.${task}.title`)}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {disabledReason ?? t(`settings.data.${task}.message`)}
      </AppText>
      <BackupOutcomeNotice task={task} />
      {children}
      <Button
        label={t(`settings.data.${task}.action`)}
        variant={variant}
        isBusy={activeTask === task}
        isDisabled={isOtherTaskActive || disabledReason !== undefined}
        onPress={() => void onStart()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
