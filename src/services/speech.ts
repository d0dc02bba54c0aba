import * as Speech from 'expo-speech';

import type { Language } from '../domain/settings';

export interface SpeechService {
  /** Speaks `text` with the device's voice. Resolves when it has ended; rejects when it fails. */
  speak(text: string, language: Language, volume: number): Promise<void>;
}

export function createSpeechService(): SpeechService {
  return {
    speak: (text, language, volume) =>
      new Promise((resolve, reject) => {
        Speech.speak(text, {
          language,
          volume,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
      }),
  };
}
