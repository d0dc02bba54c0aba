import type { Cue, CueTrack } from '../../domain/audio/cueTrack';
import type { BeepState } from '../../domain/beep/beepMachine';
import type { BeepSetup } from '../../domain/beep/beepSession';
import { findDueCue } from '../../domain/beep/beepTrack';
import { findLastCompleted, getBeepPosition } from '../../domain/beep/schedule';
import type { Protocol } from '../../domain/protocol';
import { createFormatter } from '../../i18n/formatter';
import { reportError } from '../../services/reportError';
import type { StoreDependencies } from '../storeDependencies';

/** A later haptic would be felt as a beep of its own. */
const MAX_HAPTIC_LATENESS_S = 0.3;
/** Speech waits until the beep, and a goal sound after it, have ended. */
const SPEECH_DELAY_S = 1.5;
const MAX_SPEECH_LATENESS_S = 1;

/** Which signals are on. They start from the settings and last for one session. */
export interface BeepOutputs {
  hasBeeps: boolean;
  hasSpeech: boolean;
  hasHaptics: boolean;
}

export interface SignalSource {
  setup: BeepSetup;
  protocol: Protocol;
  track: CueTrack;
  state: BeepState;
  outputs: BeepOutputs;
}

function getAnnouncement(
  { i18n: { t }, settings }: StoreDependencies,
  { setup, protocol, state: { schedule } }: SignalSource,
  cue: Cue,
): string | null {
  const position = getBeepPosition(schedule, cue.timeS);
  switch (cue.sound) {
    case 'level': {
      const { workout } = setup;
      const { level } = position.current;
      const score = findLastCompleted(schedule, position.completedShuttleCount);
      if (!score || workout.notation === 'levelShuttle') return t('common.level', { level });
      // Level 7 begins after 6 stages, so the level alone would overstate a score in stages.
      const { localeTag, settings: userSettings } = settings.getState();
      const { formatScore } = createFormatter(t, localeTag, userSettings.units);
      const scoreText = formatScore(protocol, score, workout.notation).text;
      return t('beep.speech.levelAfterScore', { level, score: scoreText });
    }
    case 'goal':
      return t(`beep.goalReached.${setup.kind}`);
    case 'work':
      return t('beep.live.repeat', { repeat: position.repeatIndex + 1, repeats: schedule.repeats });
    case 'recovery':
      return position.phase === 'recovery' ? t('beep.live.recovery') : null;
    case 'countdown':
    case 'shuttle':
    case 'end':
      return null;
  }
}

/** Vibrates and speaks for the cues that the player has passed since `previousPositionS`. */
export function playDueSignals(
  dependencies: StoreDependencies,
  source: SignalSource,
  previousPositionS: number,
): void {
  const { haptics, speech } = dependencies.services;
  const { settings, language } = dependencies.settings.getState();
  const { track, outputs, state } = source;

  const hapticCue = findDueCue(track, previousPositionS, state.positionS, MAX_HAPTIC_LATENESS_S);
  if (hapticCue && outputs.hasHaptics) {
    const isPulse = hapticCue.sound === 'shuttle' || hapticCue.sound === 'countdown';
    const vibration = isPulse ? haptics.playPulse(settings.hapticStrength) : haptics.playSignal();
    vibration.catch((error: unknown) => reportError('Beep haptic failed', error));
  }

  const speechCue = findDueCue(
    track,
    previousPositionS - SPEECH_DELAY_S,
    state.positionS - SPEECH_DELAY_S,
    MAX_SPEECH_LATENESS_S,
  );
  // A cue before the start signal was skipped by a resume, and was not heard.
  if (!speechCue || speechCue.timeS < state.startS || !outputs.hasSpeech) return;
  const text = getAnnouncement(dependencies, source, speechCue);
  if (text === null) return;
  speech
    .speak(text, language, settings.volume)
    .catch((error: unknown) => reportError(`Speaking "${text}" failed`, error));
}
