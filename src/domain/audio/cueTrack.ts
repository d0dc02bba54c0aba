export const SOUND_NAMES = [
  'countdown',
  'shuttle',
  'level',
  'goal',
  'end',
  'work',
  'recovery',
] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export interface Cue {
  sound: SoundName;
  /** Position of the sound's onset. */
  timeS: number;
}

/**
 * The audio of a session. Positions are session time: 0 is the start signal, and the track covers
 * `durationS` from `-COUNTDOWN_S`. A looped track repeats every `durationS`, and its position keeps
 * counting across repeats.
 */
export interface CueTrack {
  durationS: number;
  /** Sorted by `timeS`. */
  cues: Cue[];
  isLooped: boolean;
}

/** Length of the lead-in before position 0. Playing from position 0 skips it. */
export const COUNTDOWN_S = 5;

/** Time that a track reserves after its last onset. No sound is longer. */
export const MAX_SOUND_DURATION_S = 1.5;

const COUNTDOWN_CUES: Cue[] = [-3, -2, -1].map((timeS) => ({ sound: 'countdown', timeS }));

/** Returns a track that plays the countdown and `cues` once, and ends after the last sound. */
export function createSingleTrack(cues: Cue[]): CueTrack {
  const lastOnsetS = cues.at(-1)?.timeS ?? 0;
  return {
    durationS: COUNTDOWN_S + lastOnsetS + MAX_SOUND_DURATION_S,
    cues: [...COUNTDOWN_CUES, ...cues],
    isLooped: false,
  };
}

/**
 * Returns one looped repeat: the countdown, `work` at 0, `workCues`, and `recovery` at `workS`.
 * From the second repeat on, the countdown is the end of the previous recovery, so the loop point
 * lies in silence. `recoveryS` must be at least `COUNTDOWN_S + MAX_SOUND_DURATION_S`.
 */
export function createRepeatTrack(
  workS: number,
  recoveryS: number,
  workCues: Cue[] = [],
): CueTrack {
  return {
    durationS: workS + recoveryS,
    cues: [
      ...COUNTDOWN_CUES,
      { sound: 'work', timeS: 0 },
      ...workCues,
      { sound: 'recovery', timeS: workS },
    ],
    isLooped: true,
  };
}

/** Returns the time in the rendered file at which `positionS` lies. */
export function convertToFileTimeS(track: CueTrack, positionS: number): number {
  const elapsedS = Math.max(0, positionS + COUNTDOWN_S);
  return track.isLooped ? elapsedS % track.durationS : Math.min(elapsedS, track.durationS);
}

/**
 * Inverse of `convertToFileTimeS`. A player does not report how often it has looped, so this
 * selects the repeat that puts the result nearest to `expectedPositionS`.
 */
export function convertToPositionS(
  track: CueTrack,
  fileTimeS: number,
  expectedPositionS: number,
): number {
  const firstPositionS = fileTimeS - COUNTDOWN_S;
  if (!track.isLooped) return firstPositionS;
  const repeatIndex = Math.round((expectedPositionS - firstPositionS) / track.durationS);
  return firstPositionS + Math.max(0, repeatIndex) * track.durationS;
}
