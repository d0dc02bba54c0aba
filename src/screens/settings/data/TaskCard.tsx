import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MessageCard } from '../../../components/MessageCard';
import { useAppStore } from '../../../hooks/useAppStore';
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
    <MessageCard
      icon={icon}
      tone={tone}
      title={t(`settings.data.${task}.title`)}
      message={disabledReason ?? t(`settings.data.${task}.message`)}
    >
      <BackupOutcomeNotice task={task} />
      {children}
      <Button
        label={t(`settings.data.${task}.action`)}
        variant={variant}
        isBusy={activeTask === task}
        isDisabled={isOtherTaskActive || disabledReason !== undefined}
        onPress={() => void onStart()}
      />
    </MessageCard>
  );
}
