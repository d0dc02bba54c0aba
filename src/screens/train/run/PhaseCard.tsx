import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { FigureCard } from './FigureCard';
import { PhaseProgressBar } from './PhaseProgressBar';
import { describePhase } from './phaseText';

export function PhaseCard(): ReactElement {
  const { t } = useTranslation();
  const view = useAppStore(
    'run',
    useShallow(({ workout, activeS, countdownS, isPaused }) => ({
      workout,
      activeS,
      countdownS,
      isPaused,
    })),
  );
  const { tone, title, figure, hint } = describePhase(view, t);
  useAnnouncement(title);
  return (
    <FigureCard tone={tone} title={title} figure={figure}>
      <PhaseProgressBar workout={view.workout} activeS={view.activeS} />
      {hint !== null && (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
    </FigureCard>
  );
}
