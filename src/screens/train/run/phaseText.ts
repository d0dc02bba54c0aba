import type { TFunction } from 'i18next';

import { formatDuration } from '../../../domain/duration';
import { findPhase, getPhase, getRepeatNumber } from '../../../domain/run/phases';
import type { RunView } from '../../../stores/run/liveRun';
import type { Tone } from '../../../theme/colors';

interface PhaseText {
  tone: Tone;
  title: string;
  figure: string;
  hint: string | null;
}

type PhaseView = Pick<RunView, 'workout' | 'activeS' | 'countdownS' | 'isPaused'>;

function describeRunningPhase({ workout, activeS }: PhaseView, t: TFunction): PhaseText {
  const phase = findPhase(workout, activeS);
  const figure = formatDuration(phase.type === 'free' ? activeS : phase.endS - activeS);
  if (workout.mode === 'open')
    return { tone: 'run', title: t('run.live.time'), figure, hint: null };
  if (phase.type === 'free') {
    const title = t('run.live.complete');
    return { tone: 'neutral', title, figure, hint: t('run.live.completeHint') };
  }
  if (workout.mode === 'steady') {
    return { tone: 'run', title: t('run.live.steady'), figure, hint: t('run.live.steadyHint') };
  }

  const counts = { repeat: getRepeatNumber(phase.index), repeats: workout.repeats };
  const title = t(`run.live.${phase.type}`, counts);
  if (phase.type === 'recovery') {
    const hint = t('run.live.nextWork', { duration: formatDuration(workout.workS) });
    return { tone: 'neutral', title, figure, hint };
  }
  const hint =
    getPhase(workout, phase.index + 1).type === 'free'
      ? t('run.live.lastRepeat')
      : t('run.live.nextRecovery', { duration: formatDuration(workout.recoveryS) });
  return { tone: 'run', title, figure, hint };
}

/** Returns what the phase card says. A planned phase counts down, and free running counts up. */
export function describePhase(view: PhaseView, t: TFunction): PhaseText {
  const text = describeRunningPhase(view, t);
  if (view.countdownS > 0) {
    const hint = text.hint === null ? null : t(`run.title.${view.workout.mode}`);
    return { tone: 'neutral', title: t('run.live.countdown'), figure: `${view.countdownS}`, hint };
  }
  if (!view.isPaused) return text;
  return { ...text, tone: 'estimate', title: t('run.live.paused'), hint: t('run.live.pausedHint') };
}
